"""No input causes a 5xx or a response that the OpenAPI file does not describe."""

from dataclasses import asdict
from datetime import date
from functools import cache

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from stayline.accounts.models import Role
from tests.helpers import JSON_HEADERS
from tests.openapi.operations import (
    OPERATION_IDS,
    SAMPLE_REQUESTS,
    SCHEMA,
    SampleRequest,
    send_request,
)

SEED = 183
EXAMPLES_PER_MODE = 12
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
GENERATION_TARGETS = [
    *((operation_id, GenerationMode.POSITIVE) for operation_id in OPERATION_IDS),
    *(
        (operation_id, GenerationMode.NEGATIVE)
        for operation_id, sample in SAMPLE_REQUESTS.items()
        if sample.body or sample.query
    ),
]
EXTREME_VALUES = ["a\x00b", "a\ud800b", "9999-12-31", 9999, 2**63, -(10**30), "Olympus_Mons"]

# Nearly all of the default strategy's dates are out of range, and would reach no query.
schemathesis.openapi.format(
    "date", strategies.dates(date(2024, 12, 1), date(2025, 12, 31)).map(date.isoformat)
)


@pytest.fixture(params=Role)
def caller(request, owner, linked_professional):
    return owner.client if request.param is Role.TRAVELER else linked_professional.client


@cache
def generate_cases(operation_id, mode):
    """Return the cases as a list, so that both roles share the cost of generating them."""
    cases = []

    @seed(SEED)
    @settings(
        max_examples=EXAMPLES_PER_MODE,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=[HealthCheck.too_slow, HealthCheck.filter_too_much],
    )
    @given(SCHEMA.find_operation_by_id(operation_id).as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


async def send_case(client, case):
    # Schemathesis's own ASGI transport would start the scheduler, on another event loop.
    request = requests.Request(**case.as_transport_kwargs(str(client.base_url))).prepare()
    return await client.request(
        request.method, request.url, content=request.body, headers=JSON_HEADERS
    )


def replace_each_leaf(node, replacement):
    """Yield a copy of node for each of its scalar values, with that value replaced."""
    if isinstance(node, dict):
        for key, child in node.items():
            for new_child in replace_each_leaf(child, replacement):
                yield node | {key: new_child}
    elif isinstance(node, list):
        for new_child in replace_each_leaf(node[0], replacement):
            yield [new_child]
    elif node is not None:
        yield replacement


@pytest.mark.parametrize(("operation_id", "mode"), GENERATION_TARGETS)
async def test_generated_requests_get_documented_responses(caller, operation_id, mode):
    for case in generate_cases(operation_id, mode):
        response = await send_case(caller, case)

        case.validate_response(response, checks=CHECKS)


@pytest.mark.parametrize("operation_id", SAMPLE_REQUESTS)
async def test_extreme_values_in_each_field_get_documented_responses(caller, operation_id):
    sample = SAMPLE_REQUESTS[operation_id]
    case = SCHEMA.find_operation_by_id(operation_id).Case(path_parameters=sample.path_parameters)

    for value in EXTREME_VALUES:
        for fields in replace_each_leaf(asdict(sample), value):
            response = await send_request(caller, operation_id, SampleRequest(**fields))

            case.validate_response(response, checks=CHECKS)
