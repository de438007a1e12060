from concurrent.futures import ThreadPoolExecutor, wait
from decimal import Decimal

import pglock
import pytest
from django.db import transaction

from core.tests.helpers import call_and_disconnect
from inventory.items import import_items
from inventory.models import Bin, Item
from inventory.stock import save_booked_quantities

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def start_thread():
    with ThreadPoolExecutor() as executor:
        yield lambda action: executor.submit(call_and_disconnect, action)


def save_booking_of_7(bin_code):
    quantities = {Item.objects.get(number="1001"): Decimal(7)}
    save_booked_quantities(Bin.objects.get(code=bin_code), quantities)


def test_cursor_does_not_skip_a_change_that_commits_late(synchronized_client, start_thread):
    with transaction.atomic():
        save_booking_of_7("B-07")
        later_booking = start_thread(lambda: save_booking_of_7("B-08"))
        # Without the version lock, the later booking commits first.
        wait([later_booking], timeout=0.5)
        start_thread(synchronized_client.fetch_pages).result()
    later_booking.result()

    synchronized_client.fetch_pages()

    assert synchronized_client.stock["bin-B-07"]["item-1001"] == 7


def test_import_is_skipped_while_another_one_runs(warehouse, run_import, start_thread):
    with pglock.advisory(f"inventory.import.{warehouse.pk}"):
        start_thread(run_import).result()

    assert not warehouse.bins.exists()


def test_older_item_read_does_not_replace_a_newer_one(connector, erp, tenant, monkeypatch):
    old_items = list(connector.list_items(item_ids=["item-1001"]))

    def list_old_items_after_a_newer_import(*_filters):
        monkeypatch.undo()
        erp.update_item("1001", description="Renamed")
        import_items(connector, tenant, erp_ids=["item-1001"])
        return old_items

    monkeypatch.setattr(connector, "list_items", list_old_items_after_a_newer_import)

    import_items(connector, tenant)

    assert Item.objects.get().description == "Renamed"
