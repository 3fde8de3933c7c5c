"""Schemathesis sends valid and invalid requests to every operation of the OpenAPI file.

FUZZ_EXAMPLE_COUNT and FUZZ_SEED select a longer or different run.
"""

import os
from dataclasses import replace

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, strategies
from hypothesis import settings as hypothesis_settings
from pydantic.alias_generators import to_snake

from dev.statement_extractor import RuleBasedExtractor
from tests.support.api_user import ApiUser
from tests.support.live_api import TIMEOUT_SECONDS
from tests.support.sample_account import list_get_requests

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "3"))
SEED = int(os.environ.get("FUZZ_SEED", "0"))


@pytest.fixture
def client(live_client):
    return live_client


@pytest.fixture
def providers(providers):
    return replace(providers, statement_extractor=RuleBasedExtractor())


@pytest.fixture(scope="module")
def operations(api):
    schema = schemathesis.openapi.from_dict(api.openapi())
    return [result.ok() for result in schema.get_all_operations()]


def select_operations(operations, method):
    """Return the operations of `method`. One that removes a resource follows those that use it."""
    selected = [operation for operation in operations if operation.method == method]
    if method == "delete":
        return selected[::-1]
    return sorted(selected, key=lambda operation: operation.path.endswith("/merge"))


def replace_values(data, values):
    """Return `data` with each field that `values` names set to that value, at any depth."""
    if isinstance(data, list):
        return [replace_values(item, values) for item in data]
    if isinstance(data, dict):
        return {
            name: values.get(to_snake(name), replace_values(item, values))
            for name, item in data.items()
        }
    return data


def list_server_errors(operation, user, values):
    """Send generated requests. Valid ones get the account's ids, so that they pass the 404s."""
    ids = {name: value for name, value in values.items() if name.endswith("_id")}
    valid_cases = operation.as_strategy(schemathesis.GenerationMode.POSITIVE)
    invalid_cases = operation.as_strategy(schemathesis.GenerationMode.NEGATIVE)
    server_errors = []

    @seed(SEED)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(valid_cases, strategies.one_of(invalid_cases, valid_cases))
    def send_cases(valid_case, other_case):
        for case, replacements in ((valid_case, ids), (valid_case, values), (other_case, {})):
            case.path_parameters = replace_values(case.path_parameters, ids | replacements)
            case.query = replace_values(case.query, replacements)
            case.body = replace_values(case.body, replacements)
            response = case.call(
                str(user.client.base_url), session, headers=headers, timeout=TIMEOUT_SECONDS
            )
            if response.status_code >= 500:
                server_errors.append(f"{case.as_curl_command()}\n{response.text}")

    headers = {"Authorization": f"Bearer {user.token}", "Connection": "close"}
    with requests.Session() as session:
        session.trust_env = False
        send_cases()
    return server_errors


@pytest.mark.parametrize("method", ["get", "post", "put", "patch", "delete"])
def test_no_generated_request_causes_a_server_error(
    api, client, context, operations, account, method
):
    account.batch = account.upload_new_assets(1)
    values = account.get_parameter_values()
    server_errors = []

    for operation in select_operations(operations, method):
        # An earlier operation may have ended the session.
        user = ApiUser(client, context, account.user.email)
        server_errors += list_server_errors(operation, user, values)
    # A value that a write accepted must not break a later read.
    for path, params in list_get_requests(api, values):
        if user.get(path.format(**values), params=params).is_server_error:
            server_errors.append(f"GET {path} after the generated requests")

    assert not server_errors, "\n".join(server_errors)
