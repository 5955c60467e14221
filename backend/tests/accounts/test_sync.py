import gzip
import json
from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from flask_migrate import downgrade, upgrade
from sqlalchemy import event, text

from tests.accounts.builders import add_hazards, build_route, build_tombstone, format_time
from tests.accounts.waiting import wait_until
from waychime.application.accounts import sync_routes
from waychime.persistence import saved_routes


def pull_all_pages(device):
    pages = [device.pull_changes()]
    while pages[-1]["hasMore"]:
        pages.append(device.pull_changes(pages[-1]["cursor"]))
    return pages


def list_names(page):
    return [route["name"] for route in page["routes"]]


def count_queries(session, action):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(session.get_bind(), "before_cursor_execute", record_statement)
    action()
    event.remove(session.get_bind(), "before_cursor_execute", record_statement)
    return len(statements)


def count_blocked_queries(session):
    session.rollback()
    query = """SELECT count(*) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'"""
    return session.scalar(text(query))


def test_user_cannot_read_routes_of_another(sign_in, device):
    device.upload_route(add_hazards(build_route()))
    other_device = sign_in("other@example.org")
    other_device.upload_route(build_route(name="Own"))

    [route] = other_device.pull_changes()["routes"]

    assert (route["name"], route["hazards"]) == ("Own", [])


def test_user_cannot_overwrite_a_route_of_another(sign_in, device):
    route = device.upload_route(add_hazards(build_route())).json

    sign_in("other@example.org").upload_route(build_tombstone(route, 60))

    assert device.pull_changes()["routes"] == [route]


def test_upload_with_the_route_id_of_another_user_reveals_nothing(sign_in, device):
    route = add_hazards(build_route(name="Private", updatedAt=format_time(60)))
    device.upload_route(route)

    merged = sign_in("other@example.org").upload_route(build_route(id=route["id"], name="Own")).json

    assert (merged["name"], merged["hazards"]) == ("Own", [])


def test_cursor_does_not_skip_a_write_that_commits_late(monkeypatch, session, device):
    has_written, may_commit = Event(), Event()
    write_route = saved_routes.write_route

    def write_route_slowly(session, route, revision):
        write_route(session, route, revision)
        if route.name == "Slow":
            has_written.set()
            may_commit.wait(30)

    monkeypatch.setattr(saved_routes, "write_route", write_route_slowly)
    with ThreadPoolExecutor() as executor:
        executor.submit(device.upload_route, build_route(name="Slow"))
        has_written.wait(30)
        fast_upload = executor.submit(device.upload_route, build_route(name="Fast"))
        wait_until(lambda: fast_upload.done() or count_blocked_queries(session))
        first_page = device.pull_changes()
        may_commit.set()

    second_page = device.pull_changes(first_page["cursor"])
    assert sorted(list_names(first_page) + list_names(second_page)) == ["Fast", "Slow"]


def test_concurrent_uploads_keep_every_hazard(device):
    route = build_route()

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(device.upload_route, [add_hazards(route) for _ in range(8)]))

    assert len(device.pull_changes()["routes"][0]["hazards"]) == 8


def test_pages_are_limited_by_route_count(monkeypatch, device):
    monkeypatch.setattr(sync_routes, "MAX_PAGE_ROUTE_COUNT", 2)
    for name in "abcd":
        device.upload_route(build_route(name=name))

    assert [list_names(page) for page in pull_all_pages(device)] == [["a", "b"], ["c", "d"]]


def test_route_above_the_page_size_gets_its_own_page(monkeypatch, device):
    monkeypatch.setattr(sync_routes, "MAX_PAGE_BYTES", 2000)
    for name, hazard_count in (("a", 0), ("b", 20), ("c", 0), ("d", 0)):
        device.upload_route(add_hazards(build_route(name=name), hazard_count))

    assert [list_names(page) for page in pull_all_pages(device)] == [["a"], ["b"], ["c", "d"]]


def test_cursor_ahead_of_a_restored_database_starts_again(device):
    device.upload_route(build_route())

    page = device.pull_changes("99")

    assert (list_names(page), page["isReset"]) == (["Library"], True)


def test_cursor_of_a_lost_write_does_not_skip_the_write_that_reuses_its_revision(session, device):
    device.upload_route(build_route(name="Lost"))
    cursor = device.pull_changes()["cursor"]
    session.execute(text("DELETE FROM routes; DELETE FROM route_writes"))
    session.execute(text("UPDATE users SET revision = 0"))
    session.commit()
    device.upload_route(build_route(name="After the restore"))

    page = device.pull_changes(cursor)

    assert (list_names(page), page["isReset"]) == (["After the restore"], True)


def test_cursor_stays_valid_after_its_route_is_replaced(device):
    device.upload_route(build_route(name="Unchanged"))
    route = device.upload_route(build_route()).json
    cursor = device.pull_changes()["cursor"]
    device.upload_route(add_hazards(route))

    page = device.pull_changes(cursor)

    assert (list_names(page), page["isReset"]) == (["Library"], False)


def test_routes_of_database_revision_0004_are_pulled_after_the_upgrade(app, device):
    routes = [device.upload_route(add_hazards(build_route())).json for _ in range(2)]

    with app.app_context():
        downgrade(revision="0004")
        upgrade()

    page = device.pull_changes()
    assert page["routes"] == routes
    assert device.pull_changes(page["cursor"])["routes"] == []


def test_page_of_1_and_of_100_routes_each_take_5_queries(session, device):
    device.upload_route(add_hazards(build_route()))
    small_page_query_count = count_queries(session, device.pull_changes)
    for _ in range(99):
        device.upload_route(add_hazards(build_route(), 2))

    assert (small_page_query_count, count_queries(session, device.pull_changes)) == (5, 5)


def test_upload_query_count_does_not_grow_with_hazards(session, device):
    small_route = add_hazards(build_route())
    large_route = add_hazards(add_hazards(build_route(), 50), 50, note=None)

    assert count_queries(session, lambda: device.upload_route(large_route)) == count_queries(
        session, lambda: device.upload_route(small_route)
    )


def test_page_is_compressed_on_request(device):
    device.upload_route(add_hazards(build_route()))

    response = device.send_request("GET", "/sync", headers={"Accept-Encoding": "gzip"})

    assert list_names(json.loads(gzip.decompress(response.data))) == ["Library"]


@pytest.mark.parametrize("cursor", ["-1", "abc", "9" * 19, "١"])
def test_malformed_cursor_is_refused(device, cursor):
    assert device.pull_changes(cursor)["code"] == "invalid_request"
