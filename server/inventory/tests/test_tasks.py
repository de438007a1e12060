from datetime import timedelta

import pytest
from django.db.models import F
from kombu.exceptions import OperationalError

from core.tests.helpers import wait_until
from inventory import tasks
from inventory.models import BinStock, Catalog


@pytest.fixture
def enqueued_warehouse_ids(monkeypatch):
    warehouse_ids = []
    monkeypatch.setattr(
        tasks,
        "enqueue_after_commit",
        lambda _task, warehouse_id: warehouse_ids.append(warehouse_id),
    )
    return warehouse_ids


def backdate_catalogs(minutes):
    age = timedelta(minutes=minutes)
    Catalog.objects.update(
        requested_at=F("requested_at") - age, import_enqueued_at=F("import_enqueued_at") - age
    )


def test_repeated_requests_enqueue_one_import(catalog_client, warehouse, enqueued_warehouse_ids):
    catalog_client.fetch_page()
    catalog_client.fetch_page()

    assert enqueued_warehouse_ids == [warehouse.id]


def test_listing_the_bins_enqueues_an_import(api_client, warehouse, enqueued_warehouse_ids):
    api_client.get(f"/warehouses/{warehouse.erp_id}/bins")

    assert enqueued_warehouse_ids == [warehouse.id]


def test_first_import_is_enqueued_again_if_it_did_not_finish(
    catalog_client, enqueued_warehouse_ids
):
    catalog_client.fetch_page()
    backdate_catalogs(minutes=1)

    catalog_client.fetch_page()

    assert len(enqueued_warehouse_ids) == 2


@pytest.mark.parametrize(("idle_minutes", "expected_count"), [(1, 0), (4, 1), (20, 0)])
def test_catalog_is_refreshed_every_few_minutes_while_in_use(
    synchronized_client, enqueued_warehouse_ids, idle_minutes, expected_count
):
    backdate_catalogs(idle_minutes)

    tasks.refresh_active_catalogs()

    assert len(enqueued_warehouse_ids) == expected_count


def test_import_skips_a_session_that_the_erp_has_ended(create_session, erp, warehouse):
    del erp.usernames_by_token[create_session("lead").erp_token]

    tasks.import_catalog(warehouse.id)

    assert BinStock.objects.exists()


def test_erp_outage_leaves_the_copy_as_it_is(erp, imported_catalog):
    row_count = BinStock.objects.count()
    erp.fault_mode = "unavailable"

    tasks.import_catalog(imported_catalog.id)

    assert BinStock.objects.count() == row_count


def test_page_is_served_when_the_import_cannot_be_enqueued(
    catalog_client, monkeypatch, django_capture_on_commit_callbacks
):
    def refuse_connection(*_arguments, **_options):
        raise OperationalError("Connection refused.")

    monkeypatch.setattr(tasks.import_catalog, "apply_async", refuse_connection)

    with django_capture_on_commit_callbacks(execute=True):
        assert catalog_client.request_page().status_code == 200


def test_worker_imports_an_opened_warehouse_through_redis(catalog_client, jobs_worker):
    wait_until(lambda: not catalog_client.fetch_page()["hasMore"])

    assert catalog_client.stock["bin-B-07"]["item-1001"] == 120
