from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from unittest.mock import patch

import pytest

from plusvalo.features.alerts import jobs
from plusvalo.features.alerts.evaluation import evaluate_user
from plusvalo.features.push.delivery import send_pushes


def patch_evaluation(after_evaluation):
    """Call `after_evaluation` with each result before the job stores it."""

    def evaluate_and_call(*arguments):
        evaluation = evaluate_user(*arguments)
        after_evaluation(evaluation)
        return evaluation

    return patch("plusvalo.features.alerts.evaluation.evaluate_user", evaluate_and_call)


@pytest.fixture
def crossed_rule_id(investor):
    investor.user.put("/push-token", json={"token": "ExponentPushToken[phone]"})
    investor.store_closes("125")
    return investor.create_price_rule("120")


def test_two_schedulers_fire_a_crossing_once(investor, context, crossed_rule_id):
    barrier = Barrier(2, timeout=30)

    with patch_evaluation(lambda _: barrier.wait()), ThreadPoolExecutor(2) as executor:
        list(executor.map(jobs.evaluate_alerts, [context, context]))
        list(executor.map(send_pushes, [context, context]))

    assert investor.evaluate_kinds() == ["price_above"]
    assert len(context.providers.push_sender.messages) == 1


def test_interrupted_job_fires_the_crossing_once_at_the_next_run(
    investor, context, crossed_rule_id
):
    with patch.object(jobs, "enqueue_pushes", side_effect=SystemExit), pytest.raises(SystemExit):
        jobs.evaluate_alerts(context)

    kinds = investor.evaluate_kinds()
    send_pushes(context)

    assert kinds == ["price_above"]
    assert len(context.providers.push_sender.messages) == 1


def test_rule_deleted_during_an_evaluation_does_not_fire(investor, context, crossed_rule_id):
    with patch_evaluation(lambda _: investor.user.delete(f"/alert-rules/{crossed_rule_id}")):
        jobs.evaluate_alerts(context)

    assert investor.evaluate_kinds() == []


def test_failure_for_one_user_does_not_stop_the_others(free_investor, pro_user, crossed_rule_id):
    def fail_for_free_user(evaluation):
        if evaluation.user.id == free_investor.user.id:
            raise ArithmeticError

    with patch_evaluation(fail_for_free_user):
        jobs.evaluate_alerts(pro_user.context)

    assert len(pro_user.get_json("/alerts")["items"]) == 1


def test_unchanged_users_are_skipped(investor, free_investor, context):
    assert jobs.evaluate_alerts(context) == 2
    assert jobs.evaluate_alerts(context) == 0


def test_new_close_makes_only_the_pro_holder_due(investor, free_investor, context):
    jobs.evaluate_alerts(context)

    investor.advance_days(1)
    investor.store_closes("101")

    assert jobs.evaluate_alerts(context) == 1
