from email.utils import parsedate_to_datetime

from erp.connectors.odoo.client import OdooClient, Record, parse_result
from erp.errors import UnsupportedVersionError
from erp.values import ErpServerInfo

VERSION_PATH = "/web/webclient/version_info"
# The releases between these, such as saas~18.3, mix the data models of both.
SUPPORTED_SERIES = {"18.0": 18, "19.0": 19}


def get_server_info(client: OdooClient) -> ErpServerInfo:
    response = client.post_json(VERSION_PATH, {})
    version_info = parse_result(response)
    parse_major_version(version_info)
    return ErpServerInfo(
        product="Odoo",
        version=version_info["server_version"],
        current_time=parsedate_to_datetime(response.headers["Date"]),
    )


def get_major_version(client: OdooClient) -> int:
    return parse_major_version(client.call_route(VERSION_PATH))


def parse_major_version(version_info: Record) -> int:
    """Raises `UnsupportedVersionError`."""
    series = version_info["server_serie"]
    if series not in SUPPORTED_SERIES:
        raise UnsupportedVersionError(
            f"Odoo {series} is not supported. Tallybin needs Odoo {' or '.join(SUPPORTED_SERIES)}."
        )
    return SUPPORTED_SERIES[series]
