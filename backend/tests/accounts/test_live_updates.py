import pytest

from tests.accounts.builders import build_route
from waychime.presentation.extensions import get_socketio


@pytest.fixture
def connect_socket(app):
    return lambda auth: get_socketio(app).test_client(app, auth=auth)


def list_events(socket):
    return [(event["name"], event["args"]) for event in socket.get_received()]


def test_other_device_of_the_user_is_notified(connect_socket, sign_in, device):
    socket = connect_socket({"token": sign_in().token})

    device.upload_route(build_route())

    assert list_events(socket) == [("changed", [])]


def test_uploading_device_is_not_notified(connect_socket, device):
    socket = connect_socket({"token": device.token})

    device.upload_route(build_route())

    assert list_events(socket) == []


def test_another_user_is_not_notified(connect_socket, sign_in, device):
    socket = connect_socket({"token": sign_in("other@example.org").token})

    device.upload_route(build_route())

    assert list_events(socket) == []


def test_open_socket_of_a_revoked_session_is_not_notified(connect_socket, sign_in, device):
    revoked_device = sign_in()
    socket = connect_socket({"token": revoked_device.token})
    revoked_device.send_request("POST", "/auth/logout")

    device.upload_route(build_route())

    assert list_events(socket) == []


def test_account_deletion_notifies_the_other_devices(connect_socket, sign_in, device):
    socket = connect_socket({"token": sign_in().token})

    device.send_request("DELETE", "/account")

    assert list_events(socket) == [("changed", [])]


@pytest.mark.parametrize("auth", [None, "text", {}, {"token": "wrong"}, {"token": ["\ud800"]}])
def test_socket_without_a_valid_token_is_refused(connect_socket, auth):
    assert not connect_socket(auth).is_connected()
