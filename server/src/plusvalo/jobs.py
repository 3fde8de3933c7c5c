"""The scheduled jobs. Each is idempotent and also runs when the scheduler starts."""

from collections.abc import Callable
from dataclasses import dataclass

from apscheduler.triggers.base import BaseTrigger
from apscheduler.triggers.cron import CronTrigger
from apscheduler.triggers.interval import IntervalTrigger

from plusvalo.context import AppContext
from plusvalo.features.account.deletion import evict_deleted_ledgers
from plusvalo.features.alerts.feed import delete_old_alerts
from plusvalo.features.alerts.jobs import evaluate_alerts
from plusvalo.features.auth.codes import delete_expired_codes
from plusvalo.features.auth.sessions import delete_expired_sessions
from plusvalo.features.billing.jobs import delete_unclaimed_subscriptions, poll_subscriptions
from plusvalo.features.fx_rates.service import refresh_fx_rates
from plusvalo.features.imports.batches import delete_expired_batches
from plusvalo.features.market_data.jobs import refresh_market_data
from plusvalo.features.passkeys.challenges import delete_expired_challenges
from plusvalo.features.push.delivery import check_push_receipts, send_pushes
from plusvalo.features.rate_limits.service import delete_expired_rate_limits


@dataclass(frozen=True)
class Job:
    function: Callable[[AppContext], object]
    trigger: BaseTrigger


JOBS = [
    # The ECB publishes at about 16:00 in Frankfurt. The other runs make up for a failed one.
    Job(refresh_fx_rates, CronTrigger(minute=30, timezone="Europe/Berlin")),
    Job(refresh_market_data, IntervalTrigger(minutes=5)),
    Job(poll_subscriptions, IntervalTrigger(minutes=1)),
    Job(delete_unclaimed_subscriptions, IntervalTrigger(days=1)),
    Job(evict_deleted_ledgers, IntervalTrigger(minutes=5)),
    Job(delete_expired_challenges, IntervalTrigger(hours=1)),
    Job(delete_expired_batches, IntervalTrigger(hours=6)),
    Job(send_pushes, IntervalTrigger(seconds=10)),
    Job(check_push_receipts, IntervalTrigger(minutes=5)),
    Job(delete_old_alerts, IntervalTrigger(days=1)),
    Job(evaluate_alerts, IntervalTrigger(seconds=15)),
    Job(delete_expired_codes, IntervalTrigger(hours=1)),
    Job(delete_expired_sessions, IntervalTrigger(hours=1)),
    Job(delete_expired_rate_limits, IntervalTrigger(hours=1)),
]
