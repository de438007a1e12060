from dataclasses import replace
from datetime import UTC, datetime
from decimal import Decimal
from uuid import uuid4

import pytest

from dev.fake_erp import catalog_routes
from erp import errors
from erp.values import ErpRejection


@pytest.mark.full_seed
def test_items_are_read_across_pages(erp, connector, monkeypatch):
    monkeypatch.setattr(catalog_routes, "PAGE_SIZE", 150)

    assert [item.id for item in connector.list_items()] == list(erp.items)
    assert erp.requests.count("GET /items") == 3


@pytest.mark.full_seed
def test_long_id_filter_is_split_into_requests(erp, connector):
    item_ids = list(erp.items)[:250]

    items = connector.list_items(item_ids=item_ids)

    assert sorted(item.id for item in items) == sorted(item_ids)
    assert erp.requests.count("GET /items") == 3


@pytest.mark.full_seed
def test_movements_of_several_requests_are_oldest_first(erp, connector):
    since = datetime.now(UTC)
    references = [erp.add_movement("B-07", number, 1).reference for number in ("1300", "1001")]

    movements = connector.list_movements(erp.get_bin_id("B-07"), erp.items, since)

    assert [movement.reference for movement in movements] == references


def test_id_is_escaped_in_the_path(scripted_server, scripted_connector):
    scripted_server.set_response(200, {"entries": []})

    scripted_connector.list_bins("WH/1 #2?")

    assert scripted_server.requests[0].path == "/warehouses/WH%2F1%20%232%3F/bins"


@pytest.mark.parametrize("quantity", ["0.001", "0.3", "9999999.999"])
def test_quantity_reaches_the_erp_exactly(erp, connector, line, quantity):
    connector.submit_bookings(uuid4(), [replace(line, quantity=Decimal(quantity))])

    assert erp.get_quantity("B-07", "1001") == Decimal(quantity)


def test_reason_and_note_reach_the_erp(erp, connector, line):
    correction = replace(line, type="correction", reason="other", note="Größe falsch")

    connector.submit_bookings(uuid4(), [correction])

    assert (erp.movements[0].reason, erp.movements[0].note) == ("other", "Größe falsch")


def test_rejection_has_the_erps_message(erp, connector, line):
    results = connector.submit_bookings(uuid4(), [replace(line, bin_id=erp.get_bin_id("C-01"))])

    assert results[line.local_id] == ErpRejection("erp_rejected", "Bin C-01 is locked for picking.")


def test_warehouse_of_other_users_is_permission_denied(erp, connector):
    with pytest.raises(errors.PermissionDeniedError):
        connector.list_bins(erp.get_warehouse_id("W02"))


@pytest.mark.parametrize(
    ("one_time_code", "error_class"),
    [("", errors.OneTimeCodeRequiredError), ("000000", errors.InvalidOneTimeCodeError)],
)
def test_sign_in_requires_the_one_time_code(erp, connector, one_time_code, error_class):
    erp.users["lead"].one_time_code = "123456"

    with pytest.raises(error_class):
        connector.authenticate_user("lead", erp.users["lead"].password, one_time_code)


def test_sign_in_accepts_the_one_time_code(erp, connector):
    erp.users["lead"].one_time_code = "123456"

    assert connector.authenticate_user("lead", erp.users["lead"].password, "123456").is_lead


def test_ending_an_ended_session_succeeds(erp, connector):
    connector.end_session()

    connector.end_session()

    assert erp.usernames_by_token == {}
