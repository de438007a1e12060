import pytest

from erp.connectors.rest.connector import RestConnector


@pytest.fixture(autouse=True)
def prepare_booking(transactional_db, imported_catalog, erp):
    """Use real commits, and an ERP that books whatever it receives twice."""
    erp.deduplicates = False


@pytest.fixture
def run_before_erp_call(monkeypatch):
    """Return a function that runs `action` before the next `count` calls of a connector method."""

    def patch_method(method_name, action, count=1):
        original_method = getattr(RestConnector, method_name)
        actions = [action] * count

        def call_method(connector, *arguments):
            if actions:
                actions.pop()()
            return original_method(connector, *arguments)

        monkeypatch.setattr(RestConnector, method_name, call_method)

    return patch_method
