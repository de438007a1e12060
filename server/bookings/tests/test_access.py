import pytest

from accounts.models import Tenant
from bookings.models import Booking
from bookings.tests.helpers import (
    build_count,
    build_transfer,
    get_outcomes,
    look_up_line,
    post_lines,
)
from core.tests.helpers import get_error


@pytest.fixture
def spare_parts_bin_id(lead_client):
    """A bin of W02, which the lead has and the operator lacks."""
    return lead_client.get("/warehouses/warehouse-W02/bins").json()[0]["id"]


@pytest.fixture
def other_tenant():
    return Tenant.objects.create(host="other.invalid", connector="rest")


def test_bin_of_a_forbidden_warehouse_refuses_the_batch(api_client, spare_parts_bin_id):
    response = post_lines(api_client, build_count(), build_count(binId=spare_parts_bin_id))

    assert get_error(response) == (403, "permission_denied")
    assert not Booking.objects.exists()


def test_warehouse_withdrawn_in_the_erp_refuses_the_batch(api_client, erp):
    erp.users["operator"].warehouse_codes = ["W02"]

    response = post_lines(api_client, build_count())

    assert get_error(response) == (403, "permission_denied")
    assert not Booking.objects.exists()


@pytest.mark.parametrize("username", ["operator", "lead"])
def test_transfer_to_another_warehouse_fails_alone(create_api_client, spare_parts_bin_id, username):
    transfer = build_transfer(targetBinId=spare_parts_bin_id)

    response = post_lines(create_api_client(username), transfer, build_count())

    assert get_outcomes(response) == ["invalid_line", "booked"]


@pytest.mark.parametrize(
    ("counted_by", "expected_counter"), [("user-operator", "user-operator"), (None, "user-lead")]
)
def test_booking_records_who_counted_and_who_sent(lead_client, counted_by, expected_counter):
    post_lines(lead_client, build_count(countedBy=counted_by))

    booking = Booking.objects.get()
    assert (booking.counted_by.erp_id, booking.sent_by.erp_id) == (expected_counter, "user-lead")


def test_counter_of_another_tenant_is_unknown(api_client, other_tenant):
    other_tenant.users.create(erp_id="user-other")

    response = post_lines(api_client, build_count(countedBy="user-other"))

    assert get_outcomes(response) == ["invalid_line"]


def test_local_id_of_another_tenant_is_a_new_line(api_client, erp, other_tenant):
    transfer = build_transfer()
    post_lines(api_client, transfer)
    Booking.objects.update(tenant=other_tenant)

    post_lines(api_client, transfer)

    assert len(erp.movements) == 2


def test_lookup_hides_the_booking_of_another_tenant(api_client, other_tenant):
    line = build_count()
    post_lines(api_client, line)
    Booking.objects.update(tenant=other_tenant)

    assert get_error(look_up_line(api_client, line)) == (404, "unknown_booking")


def test_lookup_hides_a_forbidden_warehouse(api_client, lead_client, spare_parts_bin_id):
    line = build_count(binId=spare_parts_bin_id)
    assert get_outcomes(post_lines(lead_client, line)) == ["booked"]

    assert get_error(look_up_line(api_client, line)) == (404, "unknown_booking")
