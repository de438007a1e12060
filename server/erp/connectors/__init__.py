from erp.connector import ErpConnector
from erp.connectors.odoo.connector import OdooConnector
from erp.connectors.rest.connector import RestConnector

CONNECTOR_CLASSES: dict[str, type[ErpConnector]] = {
    "odoo": OdooConnector,
    "rest": RestConnector,
}
