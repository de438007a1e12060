from datetime import UTC, datetime
from decimal import Decimal
from uuid import uuid4

import pytest

from erp import errors
from erp.values import ErpConfirmation, ErpItem

ITEM = {"id": "7", "description": "Hex bolt", "unit": "kg", "barcodes": []}
MOVEMENT = {"reference": "1", "itemId": "7", "quantityChange": -1, "isCount": False}
SINCE = datetime(2027, 1, 8, 9, 30, 15, 500_000, UTC)


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"<html>Sign in</html>",
        b"\xff\xfe\xfd",
        b"[" * 100_000,
        b"[]",
        b"{}",
        b"1e" + b"9" * 30,
    ],
    ids=["empty", "html", "binary", "nested", "array", "no_entries", "huge_exponent"],
)
def test_malformed_body_is_unavailable(scripted_server, scripted_connector, body):
    scripted_server.set_response(200, body)

    with pytest.raises(errors.UnavailableError, match="malformed"):
        scripted_connector.list_warehouses()


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"id": 7}, "id"),
        ({"id": ""}, "id"),
        ({"id": "x" * 65}, "id"),
        ({"id": "7\0"}, "id"),
        ({"description": None}, "description"),
        ({"isArchived": "false"}, "isArchived"),
        ({"barcodes": "123"}, "barcodes"),
        *[
            ({"barcodes": [{"code": "123", "packQty": pack_qty}]}, "packQty")
            for pack_qty in (0, "12", True, float("nan"), 1e300)
        ],
    ],
)
def test_invalid_field_is_named(scripted_server, scripted_connector, fields, field_name):
    scripted_server.set_response(200, {"entries": [ITEM | fields]})

    with pytest.raises(errors.UnavailableError, match=f"Field {field_name} must"):
        list(scripted_connector.list_items())


def test_optional_and_unknown_fields_are_accepted(scripted_server, scripted_connector):
    scripted_server.set_response(200, {"entries": [ITEM | {"number": None, "color": "red"}]})

    assert list(scripted_connector.list_items()) == [
        ErpItem("7", "", "Hex bolt", "kg", (), is_tracked=False, is_archived=False)
    ]


def test_text_loses_characters_that_cannot_be_stored(scripted_server, scripted_connector):
    scripted_server.set_response(200, {"entries": [ITEM | {"description": "Bolt\0 \ud800"}]})

    [item] = scripted_connector.list_items()

    assert item.description == "Bolt ?"


def test_quantity_is_rounded_to_three_decimals(scripted_server, scripted_connector):
    entry = {"binId": "1", "itemId": "7", "quantity": 0.1 + 0.2}
    scripted_server.set_response(200, {"entries": [entry]})

    [row] = scripted_connector.list_stock("1")

    assert row.quantity == Decimal("0.3")


def test_cursor_that_does_not_advance_is_unavailable(scripted_server, scripted_connector):
    scripted_server.set_response(200, {"entries": [], "nextCursor": "1"})

    with pytest.raises(errors.UnavailableError, match="nextCursor"):
        scripted_connector.list_warehouses()


def test_movement_in_whole_seconds_is_dated_at_the_end_of_its_second(
    scripted_server, scripted_connector
):
    entry = MOVEMENT | {"occurredAt": "2027-01-08T10:30:15+01:00"}
    scripted_server.set_response(200, {"entries": [entry]})

    [movement] = scripted_connector.list_movements("1", ["7"], SINCE)

    assert movement.occurred_at == SINCE.replace(microsecond=999_999)


@pytest.mark.parametrize("time", ["2027-01-08T09:30:15", "08.01.2027", "0001-01-01T00:00:00+05:00"])
def test_invalid_time_is_unavailable(scripted_server, scripted_connector, time):
    scripted_server.set_response(200, {"entries": [MOVEMENT | {"occurredAt": time}]})

    with pytest.raises(errors.UnavailableError, match="occurredAt"):
        scripted_connector.list_movements("1", ["7"], SINCE)


def test_other_contract_version_is_unsupported(scripted_server, scripted_connector):
    info = {"product": "ERP", "contractVersion": "2", "currentTime": SINCE.isoformat()}
    scripted_server.set_response(200, info)

    with pytest.raises(errors.UnsupportedVersionError):
        scripted_connector.get_server_info()


def test_invalid_token_is_not_in_the_error(scripted_server, scripted_connector):
    scripted_server.set_response(200, {"token": "secret\r\n"})

    with pytest.raises(errors.UnavailableError, match="Field token") as error:
        scripted_connector.authenticate_user("operator", "password")

    assert "secret" not in str(error.value)


@pytest.mark.parametrize(
    ("status", "error_class"),
    [
        (302, errors.UnavailableError),
        (401, errors.InvalidCredentialsError),
        (403, errors.PermissionDeniedError),
        (429, errors.SignInThrottledError),
        (500, errors.UnavailableError),
    ],
)
def test_sign_in_status_selects_the_error(scripted_server, scripted_connector, status, error_class):
    scripted_server.set_response(status, b"<html></html>")

    with pytest.raises(error_class):
        scripted_connector.authenticate_user("operator", "password")


@pytest.mark.parametrize(
    ("status", "body", "error_class"),
    [
        (202, b"", errors.OutcomeUnknownError),
        (303, b"", errors.OutcomeUnknownError),
        (400, b"", errors.UnavailableError),
        (401, b"", errors.SessionExpiredError),
        (403, b"", errors.PermissionDeniedError),
        (408, b"", errors.OutcomeUnknownError),
        (429, b"", errors.UnavailableError),
        (500, b"", errors.OutcomeUnknownError),
        (503, b"upstream reset", errors.OutcomeUnknownError),
        (503, {"code": "erp_unavailable"}, errors.UnavailableError),
        (504, b"", errors.OutcomeUnknownError),
    ],
)
def test_submission_status_selects_the_error(
    scripted_server, scripted_connector, line, status, body, error_class
):
    scripted_server.set_response(status, body)

    with pytest.raises(error_class):
        scripted_connector.submit_bookings(uuid4(), [line])


@pytest.mark.parametrize(
    "result",
    [
        {"localId": "another line", "erpRef": "1"},
        {"erpRef": None, "error": None},
        {"erpRef": "1", "error": {"code": "locked", "message": "Locked."}},
        {"error": "Locked."},
    ],
)
def test_malformed_result_is_an_unknown_outcome(scripted_server, scripted_connector, line, result):
    scripted_server.set_response(200, {"results": [{"localId": str(line.local_id)} | result]})

    with pytest.raises(errors.OutcomeUnknownError):
        scripted_connector.submit_bookings(uuid4(), [line])


def test_result_matches_a_local_id_in_uppercase(scripted_server, scripted_connector, line):
    result = {"localId": str(line.local_id).upper(), "erpRef": "1"}
    scripted_server.set_response(200, {"results": [result]})

    confirmations = scripted_connector.find_bookings(uuid4(), [line])

    assert confirmations == {line.local_id: ErpConfirmation("1")}


def test_search_with_status_404_is_not_an_empty_result(scripted_server, scripted_connector, line):
    scripted_server.set_response(404, {"results": []})

    with pytest.raises(errors.UnavailableError):
        scripted_connector.find_bookings(uuid4(), [line])
