import pytest

from tests.support.api_user import get_refusal

JSON_HEADERS = {"Content-Type": "application/json"}


def build_body(byte_count):
    return b'{"name": "Main", "kind": "real"}'.ljust(byte_count)


def test_body_of_one_megabyte_is_accepted(user):
    response = user.post("/portfolios", content=build_body(1_000_000), headers=JSON_HEADERS)

    assert response.status_code == 201


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_over_one_megabyte_is_refused(user, is_chunked):
    body = build_body(1_000_001)
    content = iter([body]) if is_chunked else body

    response = user.post("/portfolios", content=content, headers=JSON_HEADERS)

    assert get_refusal(response) == (413, "request_entity_too_large")


@pytest.mark.parametrize("path", ["/portfolios", "/account/export"])
def test_responses_forbid_caching(user, path):
    assert user.get(path).headers["Cache-Control"] == "no-store"
