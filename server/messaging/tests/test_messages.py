import json
from datetime import timedelta
from unittest.mock import ANY, patch

import pytest
from django.conf import settings
from django.utils import timezone
from redis import RedisError

from core.tests.helpers import get_error
from messaging.messages import post_message
from messaging.models import Message
from messaging.serializers import NewMessageSerializer
from messaging.tasks import relay_message

# The app's tests read the same cases.
TEXT_CASES = json.loads(
    (settings.BASE_DIR.parent / "dev/testing/messageTextCases.json").read_bytes()
)


def list_messages(client, warehouse):
    return client.get("/messages", {"warehouseId": warehouse.erp_id})


def test_post_returns_the_message(send_message, warehouse, lead_session):
    response = send_message(id="message-1", text=" Recount aisle C\n")

    assert response.status_code == 201
    assert response.json() == {
        "id": "message-1",
        "warehouseId": warehouse.erp_id,
        "senderId": lead_session.user.erp_id,
        "senderName": "T. Reyes",
        "text": "Recount aisle C",
        "sentAt": ANY,
        "recipientCount": 0,
        "binId": None,
        "binCode": None,
    }


def test_operator_cannot_post(send_message, api_client):
    response = send_message(api_client)

    assert get_error(response) == (403, "lead_required")


def test_lead_cannot_post_to_an_unassigned_warehouse(send_message, lead_session, warehouse):
    lead_session.user.warehouses.remove(warehouse)

    response = send_message()

    assert get_error(response) == (403, "permission_denied")


@pytest.mark.parametrize("case", TEXT_CASES, ids=lambda case: case["name"])
def test_length_is_counted_as_in_the_app(case):
    assert len(NewMessageSerializer().validate_text(case["text"])) == case["length"]


@pytest.mark.parametrize("character", ["a", "📦", "e\u0301"])
def test_200_characters_are_accepted(send_message, character):
    assert send_message(text=f" {character * 200} ").status_code == 201


@pytest.mark.parametrize(
    "text",
    ["", " \n\u00a0", "a" * 201, "a\u0301\u0326" * 10_000, "a\0", None, ["a"]],
    ids=["empty", "blank", "too_long", "combining_marks", "nul", "null", "list"],
)
def test_invalid_text_is_refused(send_message, text):
    response = send_message(text=text)

    assert response.status_code == 400
    assert not Message.objects.exists()


def test_resend_returns_the_first_message(send_message):
    first_response = send_message(id="message-1")

    assert send_message(id="message-1").json() == first_response.json()


def test_resend_is_not_relayed_again(send_message, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks() as callbacks:
        send_message(id="message-1")
        send_message(id="message-1")

    assert len(callbacks) == 1


def test_id_of_another_text_is_refused(send_message):
    send_message(id="message-1", text="Dock 2")

    assert send_message(id="message-1", text="Dock 3").json()["code"] == "message_id_conflict"


def test_relay_retries_a_failed_delivery(lead_session, warehouse):
    message = post_message(lead_session.user, warehouse, "Dock 2")

    with patch("messaging.tasks.broadcast_event", side_effect=[RedisError, None]) as broadcast:
        relay_message.apply([message.id])

    assert broadcast.call_count == 2


def test_list_has_the_last_12_hours_newest_first(send_message, api_client, warehouse):
    for age_hours in [11, 1, 13]:
        text = f"{age_hours} h ago"
        send_message(text=text)
        sent_at = timezone.now() - timedelta(hours=age_hours)
        Message.objects.filter(text=text).update(sent_at=sent_at)

    messages = list_messages(api_client, warehouse).json()

    assert [message["text"] for message in messages] == ["1 h ago", "11 h ago"]


def test_list_omits_other_warehouses(send_message, lead_client, other_warehouse):
    send_message()

    assert list_messages(lead_client, other_warehouse).json() == []


def test_list_of_an_unassigned_warehouse_is_forbidden(api_client, other_warehouse):
    assert list_messages(api_client, other_warehouse).status_code == 403


def test_list_requires_a_warehouse_id(api_client):
    assert api_client.get("/messages").json()["code"] == "invalid_request"


def test_recount_request_names_its_bin(api_client, lead_session, warehouse, stock_bin):
    post_message(lead_session.user, warehouse, "Recount C-02", stock_bin)

    [message] = list_messages(api_client, warehouse).json()

    assert (message["binId"], message["binCode"]) == ("bin-1", "C-02")


def test_list_has_a_fixed_query_count(
    api_client, lead_session, warehouse, stock_bin, django_assert_num_queries
):
    for _ in range(5):
        post_message(lead_session.user, warehouse, "Recount C-02", stock_bin)

    with django_assert_num_queries(3):
        list_messages(api_client, warehouse)
