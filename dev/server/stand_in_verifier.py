from django.utils import timezone
from pydantic import AwareDatetime, BaseModel, Field, ValidationError

from billing.models import Plan, Subscription
from billing.stores.base import InvalidReceiptError, SubscriptionState

RECEIPT_PREFIX = "dev:"


class StandInReceipt(BaseModel):
    id: str = Field(pattern=r"^[ -~]{1,200}$")
    plan: Plan
    is_trial: bool = Field(alias="isTrial")
    expires_at: AwareDatetime = Field(alias="expiresAt")


class StandInVerifier:
    """Accepts the unsigned receipts of dev/fakeBilling.ts. Its subscriptions never renew."""

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        if not receipt.startswith(RECEIPT_PREFIX):
            raise InvalidReceiptError(f"A stand-in receipt starts with {RECEIPT_PREFIX!r}.")
        try:
            content = StandInReceipt.model_validate_json(receipt.removeprefix(RECEIPT_PREFIX))
        except ValidationError as error:
            raise InvalidReceiptError("The stand-in receipt is malformed.") from error
        return SubscriptionState(
            store_id=content.id,
            plan=content.plan,
            period_ends_at=content.expires_at,
            is_trial=content.is_trial,
            observed_at=timezone.now(),
        )

    def fetch_state(self, store_id: str) -> SubscriptionState:
        subscription = Subscription.objects.filter(store_id=store_id).latest("observed_at")
        return SubscriptionState(
            store_id=store_id,
            plan=Plan(subscription.plan),
            period_ends_at=subscription.period_ends_at,
            is_trial=subscription.is_trial,
            observed_at=timezone.now(),
        )
