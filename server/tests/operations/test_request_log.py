import pytest

from dropslip.tracking import pages
from tests.support.deliveries import create_accepted_stop, issue_tracking_path
from tests.support.mail import create_address, get_mailbox


def test_line_names_the_request_that_the_response_names(company, caplog):
    response = company.dispatcher.get("/tasks")
    assert f"request_id={response.headers['X-Request-ID']} method=GET route=/tasks status=200" in caplog.text


def test_line_names_the_member(company, caplog):
    company.dispatcher.get("/tasks")
    assert f"member_id={company.dispatcher.id}" in caplog.text


def test_sign_in_logs_neither_the_address_the_code_nor_the_token(app, client, caplog):
    mailbox, email = get_mailbox(app), create_address()
    client.post("/auth/code", json={"email": email})
    code = mailbox.read_code(email)
    token = client.post("/auth/verify", json={"email": email, "code": code}).json["token"]
    client.get("/me", headers={"Authorization": f"Bearer {token}"})
    words = {
        word.rpartition("=")[2]
        for record in caplog.records
        if record.name == app.name
        for word in record.message.split()
    }
    assert "/auth/verify" in words
    assert words.isdisjoint({email, code, token})


@pytest.fixture
def tracking_path(company):
    return issue_tracking_path(company, create_accepted_stop(company))


def test_tracking_link_is_logged_without_its_secret(client, tracking_path, caplog):
    client.get(tracking_path)
    assert "route=/track/<token>" in caplog.text
    assert tracking_path not in caplog.text


def test_exception_is_logged_without_the_links_secret(client, tracking_path, caplog, monkeypatch):
    def raise_error(*_arguments, **_options):
        raise RuntimeError("The template is broken.")

    monkeypatch.setattr(pages, "render_template", raise_error)
    assert client.get(tracking_path).status_code == 500
    assert "The template is broken." in caplog.text
    assert tracking_path not in caplog.text
