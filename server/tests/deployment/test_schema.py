"""Sends every endpoint valid and invalid requests generated from openapi.yaml."""

import pytest
import schemathesis
from hypothesis import HealthCheck, seed, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    response_schema_conformance,
    status_code_conformance,
)

from tests.deployment.services import SERVER_DIRECTORY

CHECKS = [not_a_server_error, status_code_conformance, response_schema_conformance]

config = schemathesis.Config.from_dict({"seed": 1, "generation": {"mode": "all"}})
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml", config=config)


@pytest.fixture(scope="module")
def premium_headers(deployment):
    return deployment.subscribe_install("4000")


@schema.parametrize()
@seed(1)
@settings(max_examples=40, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_no_request_causes_a_server_error(case, deployment, premium_headers):
    response = case.call(base_url=deployment.url, headers=premium_headers)

    case.validate_response(response, checks=CHECKS)
