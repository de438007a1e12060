"""A device can know bins that the server has not imported, as after a restore of its database."""

from datetime import timedelta

import pytest
from django.db.models import F

from bookings.tests.helpers import (
    build_count,
    build_transfer,
    get_outcomes,
    post_lines,
    post_with_fault,
)
from core.tests.helpers import get_error
from inventory.models import Bin, Catalog


@pytest.fixture(autouse=True)
def delete_imported_bin(imported_catalog):
    Bin.objects.filter(code="B-08").delete()
    Catalog.objects.update(bins_as_of=F("bins_as_of") - timedelta(days=1))


@pytest.mark.parametrize("line", [build_count(binId="bin-B-08"), build_transfer()])
def test_missing_bin_is_imported_and_booked(api_client, line):
    assert get_outcomes(post_lines(api_client, line)) == ["booked"]


def test_missing_bin_is_not_rejected_during_an_outage(api_client, erp):
    response = post_with_fault(api_client, erp, "unavailable", build_count(binId="bin-B-08"))

    assert get_error(response) == (503, "erp_unavailable")
