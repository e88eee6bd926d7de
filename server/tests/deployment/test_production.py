import json

import pytest
import requests
from appstoreserverlibrary.models.Status import Status
from websockets.sync.client import connect

from tests.deployment.deployment import PROMPT
from tests.deployment.services import TIMEOUT_SECONDS, wait_until
from tests.store_mocks import get_epoch_milliseconds

PRODUCTION_SETTINGS = "--settings=config.settings.production"
STAND_IN_RECEIPT = "dev:" + json.dumps(
    {"id": "1", "plan": "monthly", "isTrial": False, "expiresAt": "2099-01-01T00:00:00Z"}
)


def test_deployment_check_is_clean(deployment):
    result = deployment.run_command(
        "check", "--deploy", "--fail-level=WARNING", PRODUCTION_SETTINGS
    )

    assert result.returncode == 0, result.stderr


def test_secret_key_has_no_default(deployment):
    result = deployment.run_command("check", PRODUCTION_SETTINGS, SECRET_KEY=None)

    assert result.returncode != 0
    assert "SECRET_KEY" in result.stderr


@pytest.mark.parametrize("store", ["apple", "google"])
def test_stand_in_receipt_is_rejected(deployment, store):
    headers = deployment.register_install()

    response = deployment.post(
        "/entitlement/verify", {"store": store, "receipt": STAND_IN_RECEIPT}, headers
    )

    assert response.json()["error"]["code"] == "invalid_receipt"
    assert deployment.run_assistant(headers).status_code == 402


@pytest.mark.parametrize(("path", "expected_status"), [("/auth/register", 301), ("/health", 200)])
def test_only_the_health_check_is_served_over_http(deployment, path, expected_status):
    response = requests.get(deployment.url + path, allow_redirects=False)

    assert response.status_code == expected_status


def test_worker_ends_access_after_a_refund(deployment):
    headers = deployment.subscribe_install("2001")
    assert deployment.run_assistant(headers).status_code == 200
    receipt = deployment.app_store.set_subscription(
        Status.REVOKED, originalTransactionId="2001", revocationDate=get_epoch_milliseconds()
    )

    deployment.post(
        "/notifications/apple", deployment.app_store.build_notification("REFUND", receipt)
    )

    wait_until(lambda: deployment.run_assistant(headers).status_code == 402, "access has ended")


def test_progress_reaches_the_socket_through_redis(deployment):
    headers = deployment.subscribe_install("2003")
    token = headers["Authorization"].removeprefix("Bearer ")

    with connect(deployment.url.replace("http", "ws") + "/ai/progress") as socket:
        socket.send(json.dumps({"type": "authenticate", "token": token}))
        socket.recv(TIMEOUT_SECONDS)
        deployment.run_assistant(headers)

        assert json.loads(socket.recv(TIMEOUT_SECONDS))["stage"] == "thinking"


def test_request_log_is_json_without_prompt_or_address(deployment):
    headers = {**deployment.subscribe_install("2002"), "X-Forwarded-For": "192.0.2.7"}

    deployment.run_assistant(headers)

    log = deployment.server.log_path.read_text()
    entries = [json.loads(line) for line in log.splitlines()]
    assert ("/ai/run", 200) in {(entry.get("path"), entry.get("status")) for entry in entries}
    assert PROMPT not in log
    assert "192.0.2.7" not in log
