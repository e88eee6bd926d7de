from datetime import datetime

from django.db import models

from identity.models import Install


class Store(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class Plan(models.TextChoices):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class EntitlementStatus(models.TextChoices):
    NONE = "none"
    TRIAL = "trial"
    ACTIVE = "active"
    EXPIRED = "expired"


class Subscription(models.Model):
    """The latest known state of one store subscription, shared by the installs that restored it."""

    store = models.CharField(max_length=10, choices=Store)
    store_id = models.TextField()
    plan = models.CharField(max_length=10, choices=Plan)
    # The end of access, including grace and refunds. Null while the first payment is pending.
    period_ends_at = models.DateTimeField(null=True)
    is_trial = models.BooleanField(default=False)
    has_had_trial = models.BooleanField(default=False)
    is_superseded = models.BooleanField(default=False)
    # When the store reported this state.
    observed_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["store", "store_id"], name="unique_store_subscription")
        ]

    def __str__(self) -> str:
        return f"{self.store} subscription {self.pk}"

    def is_active_at(self, time: datetime) -> bool:
        return (
            not self.is_superseded
            and self.period_ends_at is not None
            and time < self.period_ends_at
        )


class Entitlement(models.Model):
    """Links an install to its subscription."""

    install = models.OneToOneField(Install, primary_key=True, on_delete=models.CASCADE)
    subscription = models.ForeignKey(Subscription, on_delete=models.CASCADE)
    has_used_trial = models.BooleanField(default=False)

    def __str__(self) -> str:
        return f"entitlement of install {self.pk}"


class RefundedOrder(models.Model):
    """A refunded Google Play order. Play can keep reporting its subscription as active."""

    order_id = models.CharField(max_length=100, primary_key=True)
    refunded_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return self.order_id


class DailyUsage(models.Model):
    """A subscription's AI request count on the UTC date of its latest request."""

    subscription = models.OneToOneField(Subscription, primary_key=True, on_delete=models.CASCADE)
    date = models.DateField()
    request_count = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return f"{self.request_count} requests on {self.date}"
