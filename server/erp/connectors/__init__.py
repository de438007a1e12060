from erp.connector import ErpConnector

CONNECTOR_CLASSES: dict[str, type[ErpConnector]] = {}
