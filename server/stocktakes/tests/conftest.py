from unittest.mock import patch

import pytest

from stocktakes.tasks import broadcast_bin_changes, create_report, mail_report


@pytest.fixture(autouse=True)
def require_catalog(imported_catalog):
    """Every stock-take test needs the bins and the stock of W01."""


@pytest.fixture
def capture_event(warehouse, django_capture_on_commit_callbacks):
    """Return a function that runs `action` and returns the binsChanged event that follows."""

    def run_and_broadcast(action):
        with django_capture_on_commit_callbacks(execute=True):
            action()
        with patch("stocktakes.tasks.broadcast_event") as broadcast_event:
            broadcast_bin_changes(warehouse.id)
        _, event = broadcast_event.call_args.args
        return event

    return run_and_broadcast


@pytest.fixture
def run_report_tasks(settings, tmp_path, monkeypatch):
    """Run the report's tasks in this process as soon as they are enqueued."""
    settings.MEDIA_ROOT = tmp_path
    monkeypatch.setattr(create_report, "apply_async", create_report.apply)
    monkeypatch.setattr(mail_report, "apply_async", mail_report.apply)
