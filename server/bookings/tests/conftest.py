import pytest

from bookings.tests.helpers import build_count, post_with_fault
from erp.connectors.rest.connector import RestConnector


@pytest.fixture(autouse=True)
def disable_erp_deduplication(imported_catalog, erp):
    """Make a line that the server submits twice show as two movements."""
    erp.deduplicates = False


@pytest.fixture
def pending_count(api_client, erp):
    """A count that the ERP has received, but has neither answered nor committed."""
    line = build_count()
    post_with_fault(api_client, erp, "late_commit", line)
    return line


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
