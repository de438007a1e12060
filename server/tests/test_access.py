"""messaging/tests/test_sockets.py covers access to the WebSocket."""

import re

import pytest
from django.db import transaction
from django.db.models import ManyToOneRel
from django.urls import URLResolver, get_resolver

from accounts.models import Tenant, UserSession
from core.tests.helpers import HttpsApiClient
from core.text import to_camel_case
from dev.fake_erp.model import FakeErp
from dev.fake_erp.server import FakeErpServer
from dev.seed.warehouse import add_base_data
from inventory.catalog_import import refresh_catalog
from tests.endpoints import EXPECTED_STATUSES, Statuses, build_credentials, send_example_request

READ_ENDPOINTS = [endpoint for endpoint in EXPECTED_STATUSES if endpoint.startswith("GET ")]
TIMESTAMP_OR_CURSOR = re.compile(r'"\d{4}-\d\d-\d\dT[^"]+"|"cursor":"[^"]+"')


def add_renamed_data(erp):
    """Add the first tenant's ids, with other names and quantities."""
    add_base_data(erp)
    for records, attribute in [
        (erp.users, "display_name"),
        (erp.warehouses, "name"),
        (erp.bins, "label"),
        (erp.items, "description"),
    ]:
        for record in records.values():
            setattr(record, attribute, "Other tenant")
    erp.add_movement("B-07", "1001", 500)


@pytest.fixture
def create_other_tenant(tenant):
    """Return a function that adds a tenant with a catalog, and returns it and its lead's client."""

    def create_tenant():
        other_tenant = Tenant.objects.create(
            host=server.host, connector="rest", options=tenant.options
        )
        client = HttpsApiClient()
        token = client.post("/auth/login", build_credentials(other_tenant, "lead")).json()["token"]
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
        session = UserSession.objects.get(user__tenant=other_tenant)
        refresh_catalog(session, session.user.warehouses.get(code="W01"))
        return other_tenant, client

    with FakeErpServer(FakeErp(add_renamed_data)).serve_in_background() as server:
        yield create_tenant


@pytest.fixture
def other_warehouse_client(erp, create_api_client):
    erp.users["operator2"].roles = ["operator", "lead"]
    erp.users["operator2"].warehouse_codes = ["W02"]
    return create_api_client("operator2")


def iterate_endpoints(patterns, prefix="/"):
    for pattern in patterns:
        route = prefix + re.sub(
            r"<\w+:(\w+)>", lambda match: f"{{{to_camel_case(match[1])}}}", str(pattern.pattern)
        )
        if isinstance(pattern, URLResolver):
            yield from iterate_endpoints(pattern.url_patterns, route)
        else:
            methods = set(pattern.callback.view_class().allowed_methods) - {"OPTIONS"}
            yield from (f"{method} {route}" for method in methods)


def collect_rows(queryset):
    """Return the rows of `queryset` and all rows that refer to them, directly or indirectly."""
    model_options = queryset.model._meta
    rows = {f"{model_options.label} {values}" for values in queryset.values()}
    primary_keys = list(queryset.values_list("pk", flat=True))
    for relation in model_options.get_fields(include_hidden=True):
        if rows and isinstance(relation, ManyToOneRel):
            condition = {f"{relation.field.name}__in": primary_keys}
            rows |= collect_rows(relation.related_model.objects.filter(**condition))
    return rows


def test_table_lists_every_url_pattern_and_method():
    assert set(iterate_endpoints(get_resolver().url_patterns)) == set(EXPECTED_STATUSES)


@pytest.mark.usefixtures("stock_take")
@pytest.mark.parametrize("endpoint", EXPECTED_STATUSES)
def test_each_role_gets_its_status(
    endpoint, tenant, api_client, lead_client, other_warehouse_client, create_other_tenant
):
    other_tenant, other_tenant_client = create_other_tenant()

    def get_status(client, client_tenant=tenant):
        return send_example_request(client, endpoint, client_tenant).status_code

    statuses = Statuses(
        anonymous=get_status(HttpsApiClient()),
        operator=get_status(api_client),
        lead=get_status(lead_client),
        other_warehouse_lead=get_status(other_warehouse_client),
        other_tenant_lead=get_status(other_tenant_client, other_tenant),
    )

    assert statuses == EXPECTED_STATUSES[endpoint]


@pytest.mark.parametrize("endpoint", READ_ENDPOINTS)
def test_response_does_not_depend_on_another_tenants_data(endpoint, create_other_tenant, request):
    def read_as_other_tenant():
        other_tenant, client = create_other_tenant()
        response = send_example_request(client, endpoint, other_tenant)
        return TIMESTAMP_OR_CURSOR.sub("", response.text)

    # After the rollback, the first tenant gets the lower keys, which an unscoped query finds first.
    with transaction.atomic():
        expected_text = read_as_other_tenant()
        transaction.set_rollback(True)
    request.getfixturevalue("stock_take")

    assert read_as_other_tenant() == expected_text


@pytest.mark.usefixtures("stock_take")
@pytest.mark.parametrize("endpoint", EXPECTED_STATUSES)
def test_request_has_no_effect_on_another_tenant(endpoint, tenant, erp, create_other_tenant):
    expected_rows = collect_rows(Tenant.objects.filter(id=tenant.id))
    erp.requests.clear()
    other_tenant, client = create_other_tenant()

    send_example_request(client, endpoint, other_tenant)

    assert collect_rows(Tenant.objects.filter(id=tenant.id)) == expected_rows
    assert erp.requests == []
