"""Sends generated requests to the in-process app, and validates its responses with schemathesis."""

import pytest
import schemathesis
from django.conf import settings as django_settings
from django.core.handlers.wsgi import WSGIHandler
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode, checks

from accounts.models import UserSession
from accounts.tokens import issue_token
from tests.endpoints import EXPECTED_STATUSES, build_example_request

RESPONSE_CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
BOUNDARY_VALUES = [
    *(None, True, [[]], {"a": {}}),
    *(-1, 10**30, 1e308, 1e-320),
    *("", "x" * 5000, "\u0000", "%_\\'"),
    *("0001-01-01T00:00:00Z", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59.999999Z"),
]


@pytest.fixture(scope="module")
def operations():
    schema = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml")
    schema.app = WSGIHandler()
    return {result.ok().label: result.ok() for result in schema.get_all_operations()}


@pytest.fixture
def send_and_validate(transactional_db, stock_take, create_session):
    """Return a function that sends a case as a lead, and fails unless `RESPONSE_CHECKS` pass."""

    def send_case(case):
        # POST /auth/logout deletes the session.
        session = UserSession.objects.filter(user__is_lead=True).first() or create_session("lead")
        headers = {"Authorization": f"Bearer {issue_token(session)}", "Accept-Encoding": "identity"}
        response = case.call(base_url="https://testserver", headers=headers)
        case.validate_response(response, checks=RESPONSE_CHECKS)
        return response

    return send_case


def build_valid_parts(endpoint, tenant):
    example = build_example_request(endpoint, tenant)
    example.path_parameters = {
        name: value for name, value in example.path_parameters.items() if name in endpoint
    }
    return {name: part for name, part in vars(example).items() if part}


def iterate_boundary_variants(valid):
    """Yield `valid` with each nested field in turn set to each of `BOUNDARY_VALUES`."""
    if isinstance(valid, dict):
        for key, value in valid.items():
            yield from (valid | {key: variant} for variant in iterate_boundary_variants(value))
    elif isinstance(valid, list):
        yield from ([variant] for variant in iterate_boundary_variants(valid[0]))
    else:
        yield from BOUNDARY_VALUES


@st.composite
def replace_one_field(draw, valid, generated):
    """Return `valid` with one nested field as in `generated`: changed, added or removed."""
    if isinstance(valid, list) and isinstance(generated, list) and generated:
        return [draw(replace_one_field(valid[0], generated[0]))]
    if not (valid and isinstance(valid, dict) and isinstance(generated, dict)):
        return generated
    key = draw(st.sampled_from(list(valid | generated)))
    if key not in generated:
        return {name: value for name, value in valid.items() if name != key}
    return valid | {key: draw(replace_one_field(valid.get(key), generated[key]))}


@st.composite
def generate_case(draw, operation, valid_parts):
    """Generated ids end in 403 or 404, so most cases keep all but one field of `valid_parts`."""
    has_constraints = operation.body or operation.query
    mode = draw(st.sampled_from(GenerationMode)) if has_constraints else GenerationMode.POSITIVE
    case = draw(operation.as_strategy(mode, headers={"Authorization": "Bearer"}))
    parts = {"path_parameters": case.path_parameters, "query": case.query, "body": case.body}
    parts = {name: part for name, part in parts.items() if getattr(operation, name)}
    if draw(st.integers(0, 3)) < 3:
        parts = draw(replace_one_field(valid_parts, parts))
    return operation.Case(**parts, media_type=case.media_type)


def test_parameter_names_are_in_camel_case(operations):
    names = [
        parameter.name
        for operation in operations.values()
        for parameter in operation.iter_parameters()
    ]

    assert [name for name in names if "_" in name] == []


@pytest.mark.parametrize("endpoint", EXPECTED_STATUSES)
def test_generated_requests_get_documented_responses(
    endpoint, operations, tenant, send_and_validate
):
    operation = operations[endpoint]
    valid_response = send_and_validate(operation.Case(**build_valid_parts(endpoint, tenant)))
    assert valid_response.status_code == EXPECTED_STATUSES[endpoint].lead

    # Each case changes the database, so shrinking could not reproduce a failure.
    @settings(
        max_examples=80 if operation.body or operation.query else 15,
        phases=[Phase.generate],
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @seed(1)
    @given(st.data())
    def check_generated_case(data):
        send_and_validate(data.draw(generate_case(operation, build_valid_parts(endpoint, tenant))))

    check_generated_case()


@pytest.mark.parametrize("endpoint", EXPECTED_STATUSES)
def test_boundary_values_get_documented_responses(endpoint, operations, tenant, send_and_validate):
    def build_variants():
        valid_parts = build_valid_parts(endpoint, tenant)
        return [valid_parts, *iterate_boundary_variants(valid_parts)]

    for index in range(len(build_variants())):
        # Each request needs a new idempotency key, or it would get the first one's stored result.
        send_and_validate(operations[endpoint].Case(**build_variants()[index]))
