import socket
import time

import pytest
import trustme

from erp.errors import OutcomeUnknownError, UnavailableError
from erp.http import send_request


def send_submission(connector):
    return send_request(connector, "POST", "/bookings", is_submission=True, json={})


@pytest.mark.parametrize("status", [301, 302, 303, 307, 308])
def test_redirect_is_not_followed(scripted_server, scripted_connector, status):
    scripted_server.set_response(status, b"", {"Location": "/other"})

    response = send_submission(scripted_connector)

    assert response.status_code == status
    assert [request.path for request in scripted_server.requests] == ["/bookings"]


def test_private_ca_is_not_trusted_without_ca_file(scripted_server, scripted_connector):
    scripted_connector.options = {}

    with pytest.raises(UnavailableError, match="CERTIFICATE_VERIFY_FAILED"):
        send_submission(scripted_connector)

    assert scripted_server.requests == []


def test_open_connection_is_not_reused_with_another_ca_file(scripted_connector, tmp_path):
    send_submission(scripted_connector)
    trustme.CA().cert_pem.write_to_path(tmp_path / "other.pem")
    scripted_connector.options = {"ca_file": str(tmp_path / "other.pem")}

    with pytest.raises(UnavailableError, match="CERTIFICATE_VERIFY_FAILED"):
        send_submission(scripted_connector)


def test_certificate_of_another_host_is_refused(scripted_server, scripted_connector, tmp_path):
    authority = trustme.CA()
    authority.issue_cert("other.test").configure_cert(scripted_server.tls_context)
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    scripted_connector.options = {"ca_file": str(tmp_path / "ca.pem")}

    with pytest.raises(UnavailableError, match="Hostname mismatch"):
        send_submission(scripted_connector)


def test_missing_ca_file_is_named(scripted_connector, tmp_path):
    scripted_connector.options = {"ca_file": str(tmp_path / "missing.pem")}

    with pytest.raises(UnavailableError, match=r"missing\.pem"):
        send_submission(scripted_connector)


def test_submission_to_a_closed_port_is_not_sent(scripted_connector):
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        scripted_connector.host = f"127.0.0.1:{reserved_socket.getsockname()[1]}"

        with pytest.raises(UnavailableError):
            send_submission(scripted_connector)


def test_submission_without_a_tls_handshake_is_not_sent(scripted_connector):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        scripted_connector.host = f"127.0.0.1:{listener.getsockname()[1]}"
        scripted_connector.deadline = time.monotonic() + 0.2

        with pytest.raises(UnavailableError):
            send_submission(scripted_connector)


def test_submission_after_the_deadline_is_not_sent(scripted_server, scripted_connector):
    scripted_connector.deadline = time.monotonic()

    with pytest.raises(UnavailableError, match="deadline"):
        send_submission(scripted_connector)

    assert scripted_server.requests == []


@pytest.mark.parametrize(
    "response",
    [b"", b"not HTTP\r\n", b"HTTP/1.1 200 OK\r\nContent-Length: 9\r\n\r\n{}"],
    ids=["missing", "invalid", "truncated"],
)
@pytest.mark.parametrize(
    ("is_submission", "error_class"), [(True, OutcomeUnknownError), (False, UnavailableError)]
)
def test_unusable_response_leaves_only_a_submission_unknown(
    scripted_server, scripted_connector, response, is_submission, error_class
):
    scripted_server.chunks = [response]
    scripted_server.closes_connection = True

    with pytest.raises(error_class):
        send_request(scripted_connector, "POST", "/bookings", is_submission=is_submission)

    assert len(scripted_server.requests) == 1


@pytest.mark.parametrize(
    "chunks",
    [
        [b"HTTP/1.1 200 OK\r\nContent-Length: 0\r\nPadding: ", *[b"x"] * 100, b"\r\n\r\n"],
        [b"HTTP/1.1 200 OK\r\nContent-Length: 100\r\n\r\n", *[b"x"] * 100],
    ],
    ids=["headers", "body"],
)
def test_deadline_ends_a_response_that_arrives_slowly(scripted_server, scripted_connector, chunks):
    send_submission(scripted_connector)
    scripted_server.chunks = chunks
    scripted_server.chunk_delay_seconds = 0.05
    scripted_connector.deadline = time.monotonic() + 0.5

    with pytest.raises(OutcomeUnknownError):
        send_submission(scripted_connector)


def test_requests_share_a_connection(scripted_server, scripted_connector):
    send_submission(scripted_connector)
    send_submission(scripted_connector)

    first_request, second_request = scripted_server.requests
    assert first_request.client_address == second_request.client_address


def test_credentials_do_not_carry_over_to_the_next_request(scripted_server, scripted_connector):
    scripted_server.set_response(200, {}, {"Set-Cookie": "session_id=rotated"})
    credentials = {"cookies": {"session_id": "first"}, "headers": {"Authorization": "Bearer first"}}
    send_request(scripted_connector, "GET", "/first", **credentials)

    send_request(scripted_connector, "GET", "/second")

    assert {"Authorization", "Cookie"}.isdisjoint(scripted_server.requests[1].headers)
