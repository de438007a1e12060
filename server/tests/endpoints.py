"""A valid request for every endpoint, and the status that each role gets for it."""

from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import uuid4

from django.utils import timezone

from bookings.tests.helpers import build_batch, build_count
from dev.seed.warehouse import LOGINS

WAREHOUSE_ID = "warehouse-W01"
BIN_ID = "bin-B-07"
EMPTY_BIN_ID = "bin-D-12"
# The `stock_take` fixture books this count.
LOCAL_ID = "7b0f6f0e-3f55-4c58-9a3c-0d5c6f1d2a01"


class Statuses(NamedTuple):
    anonymous: int
    operator: int
    lead: int
    other_warehouse_lead: int
    other_tenant_lead: int


EXPECTED_STATUSES = {
    "GET /health": Statuses(200, 200, 200, 200, 200),
    "POST /auth/login": Statuses(200, 200, 200, 200, 200),
    "POST /auth/logout": Statuses(401, 204, 204, 204, 204),
    "GET /warehouses": Statuses(401, 200, 200, 200, 200),
    "GET /warehouses/{warehouseId}/bins": Statuses(401, 200, 200, 403, 200),
    "GET /warehouses/{warehouseId}/catalog": Statuses(401, 200, 200, 403, 200),
    "GET /bins/{binId}/stock": Statuses(401, 200, 200, 403, 200),
    "GET /items": Statuses(401, 200, 200, 403, 200),
    "POST /bookings": Statuses(401, 200, 200, 403, 200),
    "GET /bookings/{localId}": Statuses(401, 200, 200, 404, 404),
    "PUT /devices": Statuses(401, 204, 204, 403, 204),
    "DELETE /devices": Statuses(401, 204, 204, 204, 204),
    "GET /messages": Statuses(401, 200, 200, 403, 200),
    "POST /messages": Statuses(401, 403, 201, 403, 201),
    "GET /warehouses/{warehouseId}/bin-statuses": Statuses(401, 200, 200, 403, 200),
    "POST /bins/{binId}/empty-confirmations": Statuses(401, 204, 204, 403, 204),
    "PUT /presence": Statuses(401, 204, 204, 403, 204),
    "DELETE /presence": Statuses(401, 204, 204, 204, 204),
    "GET /warehouses/{warehouseId}/count": Statuses(401, 403, 200, 403, 200),
    "POST /warehouses/{warehouseId}/count": Statuses(401, 403, 204, 403, 204),
    "GET /warehouses/{warehouseId}/count/differences": Statuses(401, 403, 200, 403, 200),
    "POST /warehouses/{warehouseId}/count/report": Statuses(401, 403, 202, 403, 202),
    "POST /recounts": Statuses(401, 403, 204, 403, 404),
}


@dataclass
class ExampleRequest:
    path_parameters: dict = field(
        default_factory=lambda: {"warehouseId": WAREHOUSE_ID, "binId": BIN_ID, "localId": LOCAL_ID}
    )
    query: dict = field(default_factory=dict)
    body: dict | None = None


def build_example_request(endpoint, tenant):
    warehouse = {"warehouseId": WAREHOUSE_ID}
    credentials = build_credentials(tenant, "lead")
    optional_line_fields = dict.fromkeys(["previousQty", "note", "countedAt", "countedBy"])
    examples = {
        "POST /auth/login": ExampleRequest(body=credentials | {"oneTimeCode": ""}),
        "GET /warehouses/{warehouseId}/catalog": ExampleRequest(query={"cursor": ""}),
        "GET /items": ExampleRequest(query={"q": "1001", "binId": BIN_ID}),
        "POST /bookings": ExampleRequest(
            body=build_batch(lines=[build_count(**optional_line_fields)])
        ),
        "PUT /devices": ExampleRequest(body=warehouse | {"pushToken": "device-1"}),
        "GET /messages": ExampleRequest(query=warehouse),
        "POST /messages": ExampleRequest(body=warehouse | {"id": str(uuid4()), "text": "Dock 2"}),
        "GET /warehouses/{warehouseId}/bin-statuses": ExampleRequest(
            query={"since": "2020-01-01T00:00:00Z"}
        ),
        "POST /bins/{binId}/empty-confirmations": ExampleRequest(
            path_parameters={"binId": EMPTY_BIN_ID}, body={"asOf": timezone.now().isoformat()}
        ),
        "PUT /presence": ExampleRequest(body={"binId": BIN_ID}),
        "GET /warehouses/{warehouseId}/count/differences": ExampleRequest(
            query={"offset": 0, "limit": 50}
        ),
        "POST /warehouses/{warehouseId}/count/report": ExampleRequest(
            body={"language": "en", "decimalSign": ".", "utcOffsetMinutes": 60}
        ),
        "POST /recounts": ExampleRequest(body=warehouse | {"countId": LOCAL_ID, "text": "B-07"}),
    }
    return examples.get(endpoint, ExampleRequest())


def build_credentials(tenant, username):
    return {"tenantHost": tenant.host, "username": username, "password": LOGINS["password"]}


def send_example_request(client, endpoint, tenant):
    method, path_template = endpoint.split()
    example = build_example_request(endpoint, tenant)
    return getattr(client, method.lower())(
        path_template.format(**example.path_parameters), example.body or example.query
    )
