import pytest
from sqlalchemy import text

from tests.support.api_user import get_refusal

INPUTS = {
    "annualSpend": "24000.55",
    "monthlySaving": "0",
    "realReturn": "-0.01",
    "withdrawalRate": "0.04",
}


def test_saved_inputs_replace_the_previous_ones(user):
    user.put("/fire-inputs", json={**INPUTS, "annualSpend": "1"})

    user.put("/fire-inputs", json=INPUTS)

    assert user.get_json("/fire-inputs") == {"inputs": INPUTS}


def test_user_who_saved_nothing_has_no_inputs(user, other_user):
    other_user.put("/fire-inputs", json=INPUTS)

    assert user.get_json("/fire-inputs") == {"inputs": None}


def test_inputs_are_stored_encrypted(user, context):
    user.put("/fire-inputs", json=INPUTS)

    with context.session_factory() as session:
        assert b"24000.55" not in session.scalar(text("SELECT inputs FROM fire_inputs"))


@pytest.mark.parametrize(
    "fields",
    [
        {"annualSpend": "0"},
        {"monthlySaving": "-1"},
        {"realReturn": "-1"},
        {"realReturn": "NaN"},
        {"realReturn": "1e-999999"},
        {"withdrawalRate": "0"},
    ],
)
def test_impossible_inputs_are_refused(user, fields):
    response = user.put("/fire-inputs", json={**INPUTS, **fields})

    assert get_refusal(response) == (422, "invalid_request")
