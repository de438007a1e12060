from datetime import UTC, datetime

import pytest

from dev.fake_erp.model import FakeErp
from dev.fake_erp.state_file import load_state, save_state
from dev.seed.warehouse import add_warehouse_data
from erp.http import send_request
from erp.tests.contract.helpers import submit_line
from erp.tests.contract.rest_harness import RestHarness

PICK = {"binCode": "B-07", "itemNumber": "1001", "quantityChange": -5}


@pytest.fixture
def harness(erp, erp_server):
    return RestHarness(erp_server)


@pytest.fixture
def connector(harness):
    return harness.start_session("operator")


@pytest.fixture
def booked_transfer(erp, harness, connector):
    line = harness.build_line(
        erp.get_bin_id("B-07"),
        erp.get_item_id("1001"),
        20,
        type="transfer",
        target_bin_id=erp.get_bin_id("B-08"),
    )
    submit_line(connector, line)
    return line


def test_outside_pick_changes_the_stock(erp, connector):
    send_request(connector, "POST", "/control/movements", json=PICK)

    assert erp.get_quantity("B-07", "1001") == 115


def test_transfer_is_listed_as_one_movement(connector, booked_transfer):
    [movement] = send_request(connector, "GET", "/control/movements").json()

    assert movement["localId"] == str(booked_transfer.local_id)
    assert (movement["binCode"], movement["targetBinCode"]) == ("B-07", "B-08")
    assert (movement["quantityChange"], movement["quantity"]) == (-20, 100)


def test_reset_restores_the_stock(erp, connector, booked_transfer):
    send_request(connector, "POST", "/control/reset")

    assert erp.get_quantity("B-07", "1001") == 120
    assert erp.movements == []


def test_open_session_sees_every_item_as_changed_after_a_reset(erp, connector):
    changed_since = datetime.now(UTC)
    for item in erp.items.values():
        item.changed_at = datetime(2020, 1, 1, tzinfo=UTC)

    send_request(connector, "POST", "/control/reset")

    assert len(list(connector.list_items(changed_since))) == len(erp.items)


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_text"),
    [
        ("POST", "/control/movements", PICK | {"binCode": "Z-99"}, "Z-99"),
        ("POST", "/control/movements", PICK | {"quantityChange": "5"}, "quantityChange"),
        ("PUT", "/control/fault", {"mode": "slow"}, "slow"),
        ("PUT", "/control/lock", {"binCode": "B-07"}, "isLocked"),
        ("PUT", "/control/options", {"latencyMs": -1}, "latencyMs"),
    ],
)
def test_invalid_request_names_the_cause(connector, method, path, body, expected_text):
    response = send_request(connector, method, path, json=body)

    assert response.status_code == 400
    assert expected_text in response.json()["message"]


def test_state_file_restores_the_state(erp, booked_transfer, tmp_path):
    erp.set_bin_lock("C-01", False)
    save_state(erp, tmp_path / "state")
    restarted_erp = FakeErp(add_warehouse_data)

    load_state(restarted_erp, tmp_path / "state")

    assert restarted_erp.get_quantity("B-08", "1001") == 20
    assert restarted_erp.movements == erp.movements
    assert restarted_erp.bins == erp.bins
    assert restarted_erp.usernames_by_token == erp.usernames_by_token
    assert restarted_erp.results_by_submission_key == erp.results_by_submission_key
