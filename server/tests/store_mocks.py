"""Local HTTP mocks of both stores, built from their documented response formats."""

import base64
import json
import re
from datetime import timedelta
from functools import cache

import jwt
from appstoreserverlibrary.models.Status import Status
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from django.utils import timezone
from werkzeug import Response

from tests.certificates import CertificateChain, encode_private_key, encode_public_key

MONTHLY_PRODUCT_ID = "lanewise.premium.monthly"
YEARLY_PRODUCT_ID = "lanewise.premium.yearly"
PURCHASES_PATH = "/androidpublisher/v3/applications/app.lanewise/purchases"


def get_epoch_milliseconds(days_from_now=0):
    return int((timezone.now() + timedelta(days=days_from_now)).timestamp() * 1000)


def build_json_response(body, status=200):
    return Response(json.dumps(body), status=status, content_type="application/json")


class AppStoreMock:
    def __init__(self, httpserver, settings):
        self.chain = CertificateChain()
        self.is_available = True
        self._statuses = {}
        self._api_key = ec.generate_private_key(ec.SECP256R1())
        settings.APPLE_ROOT_CERTIFICATES = [self.chain.root.encode_certificate()]
        settings.APPLE_PRIVATE_KEY = encode_private_key(self._api_key)
        settings.APPLE_API_URLS = {
            environment: httpserver.url_for(environment)
            for environment in ("Production", "Sandbox")
        }
        status_path = re.compile(r"/\w+/inApps/v1/subscriptions/\d+$")
        httpserver.expect_request(status_path, "GET").respond_with_handler(self._get_status)

    def build_transaction(self, expires_in_days=30, **fields):
        return {
            "originalTransactionId": "1000",
            "bundleId": "app.lanewise",
            "productId": MONTHLY_PRODUCT_ID,
            "environment": "Production",
            "signedDate": get_epoch_milliseconds(),
            "expiresDate": get_epoch_milliseconds(expires_in_days),
            **fields,
        }

    def set_subscription(self, status=Status.ACTIVE, renewal_fields=None, **fields):
        """Set the subscription's current state and return its signed transaction."""
        transaction = self.build_transaction(**fields)
        environment, original_id = transaction["environment"], transaction["originalTransactionId"]
        receipt = self.chain.sign_payload(transaction)
        self._statuses[f"/{environment}/inApps/v1/subscriptions/{original_id}"] = {
            "status": status,
            "originalTransactionId": original_id,
            "signedTransactionInfo": receipt,
            "signedRenewalInfo": self.chain.sign_payload(
                {"environment": environment, "autoRenewStatus": 1, **(renewal_fields or {})}
            ),
        }
        return receipt

    def build_notification(self, notification_type, receipt, chain=None, **data_fields):
        data = {
            "bundleId": "app.lanewise",
            "appAppleId": 1234567890,
            "environment": "Production",
            "signedTransactionInfo": receipt,
            **data_fields,
        }
        payload = {"notificationType": notification_type, "version": "2.0", "data": data}
        return {"signedPayload": (chain or self.chain).sign_payload(payload)}

    def _get_status(self, request):
        if not self.is_available:
            return build_json_response({"errorCode": 5000001}, 500)
        token = request.authorization.token
        claims = jwt.decode(
            token,
            self._api_key.public_key(),
            ["ES256"],
            audience="appstoreconnect-v1",
            issuer="test-issuer",
        )
        if (claims["bid"], jwt.get_unverified_header(token)["kid"]) != (
            "app.lanewise",
            "test-key-id",
        ):
            return Response(status=401)
        if request.path not in self._statuses:
            return build_json_response({"errorCode": 4040010}, 404)
        return build_json_response({"data": [{"lastTransactions": [self._statuses[request.path]]}]})


@cache
def generate_rsa_key(name):
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class PlayStoreMock:
    def __init__(self, httpserver, settings):
        self.is_available = True
        self.acknowledged_tokens = []
        self._purchases = {}
        self._settings = settings
        settings.GOOGLE_API_URL = httpserver.url_for("").rstrip("/")
        settings.GOOGLE_CERTIFICATES_URL = httpserver.url_for("/certs")
        settings.GOOGLE_SERVICE_ACCOUNT = {
            "client_email": "server@example.com",
            "private_key": encode_private_key(generate_rsa_key("service account")),
            "token_uri": httpserver.url_for("/token"),
        }
        httpserver.expect_request("/token", "POST").respond_with_json(
            {"access_token": "play-access-token", "expires_in": 3600}
        )
        httpserver.expect_request("/certs").respond_with_json(
            {"key-1": encode_public_key(generate_rsa_key("google").public_key())}
        )
        headers = {"Authorization": "Bearer play-access-token"}
        httpserver.expect_request(
            re.compile(f"{PURCHASES_PATH}/subscriptionsv2/tokens/"), "GET", headers=headers
        ).respond_with_handler(self._get_purchase)
        httpserver.expect_request(
            re.compile(f"{PURCHASES_PATH}/subscriptions/[^/]+/tokens/.+:acknowledge$"),
            "POST",
            headers=headers,
        ).respond_with_handler(self._acknowledge_purchase)

    def build_line_item(self, expires_in_days=30, **fields):
        item = {"productId": MONTHLY_PRODUCT_ID, "latestSuccessfulOrderId": "GPA.1", **fields}
        if expires_in_days is not None:
            item["expiryTime"] = (timezone.now() + timedelta(days=expires_in_days)).isoformat()
        return item

    def set_purchase(self, token="purchase-token", state="ACTIVE", purchase_fields=None, **fields):
        """Set the purchase's current state and return its token."""
        self._purchases[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "lineItems": [self.build_line_item(**fields)],
            **(purchase_fields or {}),
        }
        return token

    def build_notification(self, **fields):
        data = json.dumps({"version": "1.0", "packageName": "app.lanewise", **fields})
        return {"message": {"data": base64.b64encode(data.encode()).decode(), "messageId": "1"}}

    def build_push_headers(self, key_name="google", **claims):
        payload = {
            "iss": "https://accounts.google.com",
            "aud": self._settings.GOOGLE_PUSH_AUDIENCE,
            "email": self._settings.GOOGLE_PUSH_SERVICE_ACCOUNT_EMAIL,
            "email_verified": True,
            "iat": timezone.now(),
            "exp": timezone.now() + timedelta(hours=1),
            **claims,
        }
        token = jwt.encode(payload, generate_rsa_key(key_name), "RS256", headers={"kid": "key-1"})
        return {"Authorization": f"Bearer {token}"}

    def _get_purchase(self, request):
        if not self.is_available:
            return Response(status=503)
        purchase = self._purchases.get(request.path.rpartition("/")[2])
        return build_json_response(purchase) if purchase else Response(status=400)

    def _acknowledge_purchase(self, request):
        token = request.path.rpartition("/")[2].removesuffix(":acknowledge")
        self._purchases[token]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        self.acknowledged_tokens.append(token)
        return Response(status=204)
