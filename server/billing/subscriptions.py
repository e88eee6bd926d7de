"""Synchronizes Subscription rows with the stores."""

from django.db import transaction

from billing.models import Entitlement, RefundedOrder, Store, Subscription
from billing.stores.base import SubscriptionState, get_verifier
from core.database import release_database_connection


def refresh_subscription(*, store: Store, store_id: str) -> Subscription:
    release_database_connection()
    return save_subscription_state(store=store, state=get_verifier(store).fetch_state(store_id))


@transaction.atomic(savepoint=False)
def save_subscription_state(*, store: Store, state: SubscriptionState) -> Subscription:
    """Store `state` unless a later observation is already stored, and return the subscription."""
    subscription, _ = Subscription.objects.select_for_update().get_or_create(
        store=store,
        store_id=state.store_id,
        defaults={"plan": state.plan, "observed_at": state.observed_at},
    )
    if state.observed_at < subscription.observed_at:
        return subscription

    subscription.plan = state.plan
    subscription.period_ends_at = state.period_ends_at
    subscription.is_trial = state.is_trial
    subscription.has_had_trial |= state.is_trial
    subscription.observed_at = state.observed_at
    refund = RefundedOrder.objects.filter(pk=state.order_id).first() if state.order_id else None
    if refund and state.period_ends_at:
        subscription.period_ends_at = min(state.period_ends_at, refund.refunded_at)
    subscription.save()

    if state.predecessor_store_id and subscription.is_active_at(state.observed_at):
        _supersede_predecessor(subscription, state.predecessor_store_id)
    return subscription


def _supersede_predecessor(successor: Subscription, predecessor_store_id: str) -> None:
    predecessors = Subscription.objects.filter(store=successor.store, store_id=predecessor_store_id)
    Entitlement.objects.filter(subscription__in=predecessors).update(subscription=successor)
    predecessors.update(is_superseded=True)
