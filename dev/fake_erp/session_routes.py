import secrets
from typing import Any

from dev.fake_erp.messages import Request
from dev.fake_erp.model import FakeErp
from dev.fake_erp.records import RequestError, User, get_current_time


def get_info(erp: FakeErp, request: Request) -> dict[str, Any]:
    return {"product": "ERP stand-in", "contractVersion": "1", "currentTime": get_current_time()}


def start_session(erp: FakeErp, request: Request) -> dict[str, Any]:
    user = erp.users.get(request.body["username"].lower())
    if user is None or user.password != request.body["password"]:
        raise RequestError(401, "invalid_credentials", "The username or password is incorrect.")
    one_time_code = request.body.get("oneTimeCode")
    if user.one_time_code and not one_time_code:
        raise RequestError(401, "one_time_code_required", "The account requires oneTimeCode.")
    if user.one_time_code and one_time_code != user.one_time_code:
        raise RequestError(401, "invalid_one_time_code", "oneTimeCode is incorrect.")
    token = secrets.token_urlsafe()
    erp.usernames_by_token[token] = user.username
    return {"token": token, "user": serialize_user(user)}


def get_user(erp: FakeErp, request: Request) -> dict[str, Any]:
    return serialize_user(authenticate_request(erp, request))


def end_session(erp: FakeErp, request: Request) -> dict[str, Any]:
    authenticate_request(erp, request)
    del erp.usernames_by_token[request.token]
    return {}


def authenticate_request(erp: FakeErp, request: Request) -> User:
    user = erp.users.get(erp.usernames_by_token.get(request.token, ""))
    if user is None or request.token in erp.expired_tokens:
        raise RequestError(401, "session_expired", "The token is invalid or has expired.")
    return user


def authorize_request(erp: FakeErp, request: Request, warehouse_id: str) -> User:
    user = authenticate_request(erp, request)
    if not user.roles or warehouse_id not in map(erp.get_warehouse_id, user.warehouse_codes):
        raise RequestError(403, "permission_denied", f"No access to warehouse {warehouse_id!r}.")
    return user


def serialize_user(user: User) -> dict[str, Any]:
    return {
        "id": user.id,
        "displayName": user.display_name,
        "email": user.email,
        "language": user.language,
        "roles": user.roles,
    }
