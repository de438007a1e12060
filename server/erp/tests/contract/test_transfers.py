import pytest

from erp.tests.contract.helpers import submit_line
from erp.values import ErpConfirmation, ErpRejection


@pytest.fixture
def submit_transfer(harness, connector, bin_id, other_bin_id, item_id):
    def submit_quantity(quantity):
        line = harness.build_line(
            bin_id, item_id, quantity, type="transfer", target_bin_id=other_bin_id
        )
        return submit_line(connector, line)

    return submit_quantity


@pytest.fixture
def get_quantities(harness, bin_id, other_bin_id, item_id):
    """Return a function that reads the stock of the source bin and of the target bin."""
    return lambda: [harness.get_quantity(entry, item_id) for entry in (bin_id, other_bin_id)]


@pytest.mark.parametrize(("quantity", "expected_quantities"), [(3, [7, 3]), (10, [0, 10])])
def test_transfer_moves_stock(submit_transfer, get_quantities, quantity, expected_quantities):
    assert isinstance(submit_transfer(quantity), ErpConfirmation)
    assert get_quantities() == expected_quantities


def test_transfer_adds_to_the_target_bins_stock(submit_transfer, get_quantities):
    submit_transfer(3)

    submit_transfer(3)

    assert get_quantities() == [4, 6]


def test_transfer_of_more_than_the_bin_holds_is_rejected(submit_transfer, get_quantities):
    assert submit_transfer(11).code == "insufficient_stock"
    assert get_quantities() == [10, 0]


def test_transfer_out_of_a_locked_bin_is_rejected(harness, bin_id, submit_transfer, get_quantities):
    harness.lock_bin(bin_id)

    assert submit_transfer(3).code == harness.locked_bin_code
    assert get_quantities() == [10, 0]


def test_transfer_into_a_locked_bin_is_rejected(
    harness, other_bin_id, submit_transfer, get_quantities
):
    harness.lock_bin(other_bin_id)

    assert submit_transfer(3).code == harness.locked_bin_code
    assert get_quantities() == [10, 0]


def test_transfer_into_an_archived_bin_is_rejected(
    harness, other_bin_id, submit_transfer, get_quantities
):
    harness.archive_bin(other_bin_id)

    assert isinstance(submit_transfer(3), ErpRejection)
    assert get_quantities() == [10, 0]
