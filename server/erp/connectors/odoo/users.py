import re
from http import HTTPStatus

from erp.connectors.odoo.client import OdooClient
from erp.connectors.odoo.versions import get_major_version
from erp.errors import (
    InvalidOneTimeCodeError,
    OneTimeCodeRequiredError,
    PermissionDeniedError,
    SignInThrottledError,
    UnavailableError,
)
from erp.values import ErpUser

ONE_TIME_CODE_PATH = "/web/login/totp"
CSRF_TOKEN_PATTERN = re.compile(r'name="csrf_token"\s+value="([^"]+)"')
CODE_LIMIT_MESSAGE = "You reached the limit of code verifications"


def start_session(client: OdooClient, username: str, password: str, one_time_code: str) -> None:
    get_major_version(client)
    database = client.connector.options.get("database")
    if not database:
        raise UnavailableError("The tenant has no option 'database'.")
    try:
        session_info = client.call_route(
            "/web/session/authenticate", db=database, login=username, password=password
        )
    except PermissionDeniedError as error:
        raise UnavailableError(f"Odoo does not serve the database {database!r}.") from error
    # No uid means a correct password, which Odoo's cooldown counts as a success.
    if session_info["uid"] is None:
        if not one_time_code:
            raise OneTimeCodeRequiredError("The account requires one_time_code.")
        submit_one_time_code(client, one_time_code)


def submit_one_time_code(client: OdooClient, one_time_code: str) -> None:
    """Odoo accepts the code only through its HTML form."""
    client.select_database()
    csrf_token = CSRF_TOKEN_PATTERN.search(client.send_request("GET", ONE_TIME_CODE_PATH).text)
    if csrf_token is None:
        raise UnavailableError(f"{ONE_TIME_CODE_PATH} responded with no csrf_token.")
    response = client.send_request(
        "POST", ONE_TIME_CODE_PATH, data={"csrf_token": csrf_token[1], "totp_token": one_time_code}
    )
    if response.is_redirect:
        return
    if response.status_code != HTTPStatus.OK:
        raise UnavailableError(f"{response.url} responded with status {response.status_code}.")
    if CODE_LIMIT_MESSAGE in response.text:
        raise SignInThrottledError(CODE_LIMIT_MESSAGE)
    raise InvalidOneTimeCodeError("Odoo refused one_time_code.")


def get_user(client: OdooClient) -> ErpUser:
    user_id = client.call_method("res.users", "context_get")["uid"]
    [user] = client.call_method("res.users", "read", [user_id], ["name", "email", "lang"])
    return ErpUser(
        id=str(user_id),
        display_name=user["name"],
        email=user["email"] or "",
        language=(user["lang"] or "en_US").partition("_")[0],
        can_count=has_group(client, user_id, "stock.group_stock_user"),
        is_lead=has_group(client, user_id, "stock.group_stock_manager"),
    )


def has_group(client: OdooClient, user_id: int, group: str) -> bool:
    return bool(client.call_method("res.users", "has_group", [user_id], group))
