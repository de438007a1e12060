import re
import time
from collections.abc import Callable
from typing import Any
from urllib.parse import parse_qs, unquote, urlsplit

from dev.fake_erp import booking_routes, catalog_routes, control_routes, session_routes
from dev.fake_erp.messages import DroppedResponse, Request, decode_json, encode_json
from dev.fake_erp.model import FakeErp
from dev.fake_erp.records import RequestError

Route = Callable[[FakeErp, Request], Any]

ROUTES: dict[str, Route] = {
    "GET /info": session_routes.get_info,
    "POST /auth/login": session_routes.start_session,
    "GET /auth/user": session_routes.get_user,
    "POST /auth/logout": session_routes.end_session,
    "GET /warehouses": catalog_routes.list_warehouses,
    "GET /warehouses/([^/]+)/bins": catalog_routes.list_bins,
    "GET /warehouses/([^/]+)/stock": catalog_routes.list_stock,
    "GET /items": catalog_routes.list_items,
    "GET /bins/([^/]+)/movements": catalog_routes.list_movements,
    "POST /bookings": booking_routes.submit_bookings,
    "GET /bookings": booking_routes.find_bookings,
    "POST /control/reset": control_routes.reset_data,
    "GET /control/movements": control_routes.list_movements,
    "POST /control/movements": control_routes.add_movement,
    "GET /control/items/([^/]+)": control_routes.get_item,
    "GET /control/stock": control_routes.list_stock,
    "PUT /control/fault": control_routes.set_fault,
    "PUT /control/lock": control_routes.set_bin_lock,
    "PUT /control/options": control_routes.set_options,
}


def route_request(
    erp: FakeErp, method: str, target: str, token: str, body: bytes
) -> tuple[int, bytes] | DroppedResponse:
    """Return the response's status and body."""
    url = urlsplit(target)
    try:
        if not url.path.startswith("/control/"):
            erp.requests.append(f"{method} {url.path}")
            simulate_network(erp)
        route, path_parameter = find_route(f"{method} {url.path}")
        request = Request(path_parameter, parse_qs(url.query), decode_json(body or b"{}"), token)
        with erp.lock:
            result = route(erp, request)
    except RequestError as error:
        return error.status, encode_json({"code": error.code, "message": str(error)})
    except (ArithmeticError, KeyError, TypeError, ValueError) as error:
        message = f"{error} is missing or unknown." if isinstance(error, KeyError) else str(error)
        return 400, encode_json({"code": "invalid_request", "message": message})
    return result if isinstance(result, DroppedResponse) else (200, encode_json(result))


def simulate_network(erp: FakeErp) -> None:
    time.sleep(erp.latency_ms / 1000)
    if erp.fault_mode == "unavailable":
        raise RequestError(503, "erp_unavailable", "The ERP is down for maintenance.")


def find_route(endpoint: str) -> tuple[Route, str]:
    for pattern, route in ROUTES.items():
        if match := re.fullmatch(pattern, endpoint):
            return route, unquote("".join(match.groups()))
    raise RequestError(404, "not_found", f"No route matches {endpoint}.")
