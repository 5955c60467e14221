from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import jwt
import pytest
from sqlalchemy import func, select

from tests.accounts.builders import add_hazards, build_route
from waychime.application.accounts.delete_data import delete_expired_rows
from waychime.application.accounts.sessions import load_signing_key
from waychime.persistence.accounts import PendingMail, SignInCode, User, UserSession
from waychime.persistence.saved_routes import HazardRow, RouteRow, RouteWrite

EMAIL = "walker@example.org"
WRONG_CODE = "1"


def verify_code(app, code, email=EMAIL):
    return app.test_client().post("/auth/verify", json={"email": email, "code": code})


def verify_concurrently(app, codes):
    with ThreadPoolExecutor(len(codes)) as executor:
        return sorted(executor.map(lambda code: verify_code(app, code).status_code, codes))


def count_rows(session, model):
    return session.scalar(select(func.count()).select_from(model))


def test_response_is_the_same_with_and_without_an_account(client, sign_in):
    without_account = client.post("/auth/request", json={"email": EMAIL})
    sign_in(EMAIL)
    with_account = client.post("/auth/request", json={"email": EMAIL})

    assert (without_account.status_code, without_account.json) == (202, {"email": EMAIL})
    assert (with_account.status_code, with_account.json) == (202, {"email": EMAIL})


@pytest.mark.parametrize(
    "email",
    [
        " Walker@Example.ORG\n",
        "walker @ example. org",
        "ｗａｌｋｅｒ＠example.org",
        "\u200f" + EMAIL,
    ],
)
def test_address_as_typed_names_the_same_account(app, device, create_code, email):
    assert verify_code(app, create_code(EMAIL), email).json["userId"] == device.user_id


@pytest.mark.parametrize(
    "email", ["", "walker", "a@b@example.org", f"{EMAIL}\r\nBcc: b@example.org"]
)
def test_invalid_address_is_refused(client, email):
    response = client.post("/auth/request", json={"email": email})

    assert (response.status_code, response.json["code"]) == (422, "invalid_email")


@pytest.mark.parametrize(
    "digits", ["0123456789", "٠١٢٣٤٥٦٧٨٩", "०१२३४५६७८९", "０１２３４５６７８９"]
)
def test_code_is_accepted_in_any_script_and_with_separators(app, create_code, digits):
    code = create_code().translate(str.maketrans("0123456789", digits))

    assert verify_code(app, f" {code[:4]} - {code[4:]}.").status_code == 200


def test_code_is_not_stored_in_clear_text(session, create_code):
    code = create_code()

    assert code not in str(session.execute(select(SignInCode.__table__)).one())


def test_code_works_once_under_concurrent_requests(app, create_code):
    assert verify_concurrently(app, [create_code()] * 8) == [200] + [422] * 7


def test_code_of_another_address_is_refused(app, create_code):
    create_code(EMAIL)

    assert verify_code(app, create_code("other@example.org")).json["code"] == "invalid_code"


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 422)])
def test_code_expires_after_15_minutes(app, create_code, age_minutes, expected_status):
    code = create_code(now=datetime.now(UTC) - timedelta(minutes=age_minutes))

    assert verify_code(app, code).status_code == expected_status


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_five_concurrent_wrong_attempts_lock_the_code(
    app, create_code, attempt_count, expected_status
):
    code = create_code()
    verify_concurrently(app, [WRONG_CODE] * attempt_count)

    assert verify_code(app, code).status_code == expected_status


def test_earlier_code_stays_valid_until_one_is_used(app, create_code):
    first_code, second_code = create_code(), create_code()

    assert verify_code(app, first_code).status_code == 200
    assert verify_code(app, second_code).status_code == 422


def test_sixth_request_for_one_address_is_rate_limited(client):
    for index in range(5):
        client.post("/auth/request", json={"email": " " * index + EMAIL})

    response = client.post("/auth/request", json={"email": EMAIL.upper()})

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert client.post("/auth/request", json={"email": "other@example.org"}).status_code == 202


def test_verification_is_limited_to_300_per_ip_address(app):
    responses = [verify_code(app, WRONG_CODE, f"{index}@example.org") for index in range(301)]

    assert [response.status_code for response in responses] == [422] * 300 + [429]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/sync"),
        ("PUT", f"/routes/{build_route()['id']}"),
        ("POST", "/auth/logout"),
        ("DELETE", "/account"),
    ],
)
def test_request_without_a_token_is_unauthorized(client, method, path):
    response = client.open(path, method=method)

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_token_signed_with_another_key_is_unauthorized(device):
    claims = jwt.decode(device.token, options={"verify_signature": False})
    device.token = jwt.encode(claims, load_signing_key("another-key-" * 4))

    assert device.pull_changes()["code"] == "unauthorized"


def test_expired_token_is_unauthorized(app, device):
    claims = jwt.decode(device.token, options={"verify_signature": False})
    device.token = jwt.encode({**claims, "exp": 1}, load_signing_key(app.config["SECRET_KEY"]))

    assert device.pull_changes()["code"] == "unauthorized"


def test_logout_revokes_only_its_own_token(sign_in):
    first_device, second_device = sign_in(), sign_in()

    first_device.send_request("POST", "/auth/logout")

    assert first_device.pull_changes()["code"] == "unauthorized"
    assert second_device.pull_changes()["routes"] == []


def test_account_deletion_leaves_no_row(client, session, device, create_code):
    device.upload_route(add_hazards(build_route()))
    client.post("/auth/request", json={"email": EMAIL})
    create_code()
    models = (User, UserSession, PendingMail, SignInCode, RouteRow, HazardRow, RouteWrite)
    assert all(count_rows(session, model) == 1 for model in models)

    assert device.send_request("DELETE", "/account").status_code == 204

    assert all(count_rows(session, model) == 0 for model in models)


def test_account_deletion_keeps_other_accounts(sign_in, device):
    device.upload_route(build_route())

    sign_in("other@example.org").send_request("DELETE", "/account")

    assert len(device.pull_changes()["routes"]) == 1


def test_cleanup_deletes_expired_codes_only(session, create_code):
    create_code("expired@example.org", now=datetime.now(UTC) - timedelta(minutes=16))
    create_code(EMAIL)

    delete_expired_rows(session, datetime.now(UTC))

    assert session.scalars(select(SignInCode.email)).all() == [EMAIL]
