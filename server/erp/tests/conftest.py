import pytest

from dev.stack.certificates import CA_FILE
from erp.connectors.rest.connector import RestConnector
from erp.tests.scripted_server import ScriptedServer


@pytest.fixture
def scripted_server():
    with ScriptedServer().serve_in_background() as server:
        yield server


@pytest.fixture
def scripted_connector(scripted_server):
    return RestConnector(scripted_server.host, {"ca_file": str(CA_FILE)}, 30, "token")
