import pytest

from tests.support import tasks

REVOCATIONS = {
    "sign-out": lambda company: company.dispatcher.post("/auth/signout"),
    "deactivation": lambda company: company.admin.post(f"/members/{company.dispatcher.id}/deactivate"),
    "role change": lambda company: company.admin.put(f"/members/{company.dispatcher.id}/role", {"role": "driver"}),
    "data deletion": lambda company: company.dispatcher.delete("/me"),
}


@pytest.fixture
def connect(app):
    return lambda auth: app.extensions["socketio"].test_client(app, auth=auth)


def read_tags(socket):
    return {tag for message in socket.get_received() for tag in message["args"][0]["tags"]}


@pytest.mark.parametrize("auth", [None, {}, {"token": "a.b.c"}, {"token": 7}, {"token": "\ud800"}, ["token"]])
def test_socket_without_a_valid_token_is_refused(connect, auth):
    assert not connect(auth).is_connected()


def test_revoked_token_cannot_connect(connect, company):
    company.driver.post("/auth/signout")
    assert not connect({"token": company.driver.token}).is_connected()


@pytest.mark.parametrize(("role", "tag"), [("admin", "tasks"), ("driver", "tasks"), ("customer", "deliveries")])
def test_published_task_reaches_those_who_can_see_it(connect, company, role, tag):
    socket = connect({"token": getattr(company, role).token})
    tasks.create_task(company)
    assert tag in read_tags(socket)


def test_published_task_reaches_nobody_else(connect, company, other_company):
    users = (company.other_driver, company.other_customer, other_company.admin)
    sockets = [connect({"token": user.token}) for user in users]
    tasks.create_task(company)
    assert [read_tags(socket) for socket in sockets] == [set(), set(), set()]


def test_company_settings_reach_every_member(connect, company):
    socket = connect({"token": company.driver.token})
    company.admin.patch("/company", {"distance_unit": "mi"})
    assert "session" in read_tags(socket)


@pytest.mark.parametrize("revoke", REVOCATIONS.values(), ids=REVOCATIONS)
def test_revocation_disconnects_only_that_members_socket(connect, company, revoke):
    sockets = [connect({"token": user.token}) for user in (company.dispatcher, company.admin)]
    revoke(company)
    assert [socket.is_connected() for socket in sockets] == [False, True]


def test_socket_reconnected_after_a_role_change_has_the_new_rooms(connect, company):
    REVOCATIONS["role change"](company)
    socket = connect({"token": company.dispatcher.token})
    company.admin.post("/customers", {"name": "Greenleaf Florist"})
    assert read_tags(socket) == set()


@pytest.mark.parametrize("revoke", REVOCATIONS.values(), ids=REVOCATIONS)
def test_revocation_succeeds_while_a_socket_is_open(connect, company, revoke):
    connect({"token": company.dispatcher.token})
    assert revoke(company).status_code in (200, 204)


def test_deactivation_disconnects_each_of_the_members_sockets(connect, company):
    sockets = [connect({"token": company.dispatcher.token}) for _ in range(2)]
    REVOCATIONS["deactivation"](company)
    assert [socket.is_connected() for socket in sockets] == [False, False]


def test_stop_event_tells_the_customers_app_of_its_notification(connect, company, stop):
    socket = connect({"token": company.customer.token})
    tasks.start_stop(company, stop)
    assert "notifications" in read_tags(socket)
