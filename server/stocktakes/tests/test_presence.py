import pytest
from django.utils import timezone

from stocktakes.models import BinPresence
from stocktakes.tasks import purge_expired_presences
from stocktakes.tests.helpers import get_json


def open_bin(client, bin_code):
    assert client.put("/presence", {"binId": f"bin-{bin_code}"}).status_code == 204


def list_bin_ids(event, field):
    return sorted(entry["binId"] for entry in event["statuses"][field])


def test_colleague_sees_who_counts_a_bin(api_client, lead_client):
    open_bin(api_client, "B-07")

    [presence] = get_json(lead_client, "bin-statuses")["presences"]
    assert (presence["binId"], presence["displayName"]) == ("bin-B-07", "M. Lind")


def test_presence_expires(api_client):
    open_bin(api_client, "B-07")

    BinPresence.objects.update(expires_at=timezone.now())

    assert get_json(api_client, "bin-statuses")["presences"] == []


def test_presence_does_not_announce_stock(api_client, capture_event):
    assert capture_event(lambda: open_bin(api_client, "B-07"))["stock"] == []


def test_change_of_bin_announces_both_bins(api_client, capture_event):
    open_bin(api_client, "B-07")

    event = capture_event(lambda: open_bin(api_client, "B-08"))

    assert list_bin_ids(event, "summaries") == ["bin-B-07", "bin-B-08"]
    assert list_bin_ids(event, "presences") == ["bin-B-08"]


@pytest.mark.parametrize(("method", "path"), [("DELETE", "/presence"), ("POST", "/auth/logout")])
def test_leaving_announces_the_bin_without_the_user(api_client, capture_event, method, path):
    open_bin(api_client, "B-07")

    event = capture_event(lambda: api_client.generic(method, path))

    assert list_bin_ids(event, "summaries") == ["bin-B-07"]
    assert list_bin_ids(event, "presences") == []


def test_purge_deletes_only_expired_presences(api_client, lead_client):
    open_bin(api_client, "B-07")
    BinPresence.objects.update(expires_at=timezone.now())
    open_bin(lead_client, "B-08")

    purge_expired_presences()

    assert BinPresence.objects.get().bin.code == "B-08"
