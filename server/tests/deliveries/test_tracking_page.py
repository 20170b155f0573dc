import re
from datetime import UTC, datetime, timedelta
from string import Formatter
from zoneinfo import ZoneInfo

import pytest

from dropslip.localization.languages import Language
from dropslip.localization.translator import load_catalog
from tests.support import tasks
from tests.support.clock import advance_clock
from tests.support.deliveries import create_accepted_stop, create_signed_stop, get_delivery, issue_tracking_path
from tests.support.responses import read_error, read_json

MARKUP = '"><x-injected>{name}{{7*7}}'


@pytest.fixture
def stop(company):
    return create_accepted_stop(company)


@pytest.fixture
def path(company, stop):
    return issue_tracking_path(company, stop)


def format_local_time(company, timestamp):
    return datetime.fromisoformat(timestamp).astimezone(ZoneInfo(company.time_zone)).strftime("%-I:%M\u202f%p")


def start_with_eta(company, stop, minutes):
    eta = (datetime.now(UTC) + timedelta(minutes=minutes)).isoformat()
    tasks.start_stop(company, stop)
    etas = [{"stop_id": stop["id"], "eta": eta}]
    assert tasks.send_position(company.driver, {"id": stop["task_id"]}, stop_id=stop["id"], etas=etas).status_code < 300
    return eta


def test_page_shows_the_receiver_times_and_image_of_the_app(client, company):
    stop, key = create_signed_stop(company)
    path, delivery = issue_tracking_path(company, stop), get_delivery(company, stop)
    html = client.get(path).text
    assert "Signed by J. Rivera" in html
    assert all(f'datetime="{delivery[name]}"' in html for name in ("underway_at", "arrived_at", "completed_at"))
    image_path = f"/track/{re.search(r'<img src=.([^ ]+). ', html)[1]}"
    assert client.get(image_path).data == company.customer.get(f"/media/{key}").data


def test_page_shows_the_receipt_code(client, company, stop, path):
    assert get_delivery(company, stop)["receipt_code"] in client.get(path).text


def test_page_shows_the_eta_in_the_companys_time_zone(client, company, stop, path):
    eta = start_with_eta(company, stop, 30)
    assert f"Arriving about {format_local_time(company, eta)}" in client.get(path).text


def test_delivery_for_today_reads_today(client, path):
    assert "<h1>Today</h1>" in client.get(path).text


def test_delivery_from_an_earlier_date_reads_delayed(client, path):
    with advance_clock(days=1):
        assert "<h1>Delayed</h1>" in client.get(path).text


def test_delayed_delivery_says_what_the_recipient_can_do(client, path):
    with advance_clock(days=1):
        assert "ask them for a new date" in client.get(path).text


def test_partial_delivery_shows_its_issue(client, company, stop, path):
    attempt = tasks.arrive_at_stop(company, stop)
    attempt.report("partial", category="damaged")
    attempt.sign()
    read_json(attempt.complete())
    assert "The goods were damaged." in client.get(path).text


def test_past_eta_reads_running_late(client, company, stop, path):
    start_with_eta(company, stop, 1)
    with advance_clock(minutes=2):
        assert "Running late" in client.get(path).text


def test_stale_eta_is_replaced_by_its_age(client, company, stop, path):
    start_with_eta(company, stop, 30)
    with advance_clock(minutes=15):
        html = client.get(path).text
    assert "Last updated at" in html
    assert "Arriving about" not in html


def test_page_is_private_and_loads_nothing_from_another_host(client, path):
    response = client.get(path)
    assert (response.headers["Referrer-Policy"], response.headers["X-Robots-Tag"]) == (
        "no-referrer",
        "noindex, nofollow",
    )
    assert "default-src 'none'" in response.headers["Content-Security-Policy"]
    assert not re.search("https?://", response.text)


def test_markup_in_every_field_stays_text(client, company):
    company.admin.patch("/company", {"name": MARKUP})
    company.driver.patch("/me", {"display_name": MARKUP})
    fields = dict.fromkeys(("address", "recipient_name", "order_reference"), MARKUP)
    stop = create_accepted_stop(company, expected_codes=[MARKUP], **fields)
    path, attempt = issue_tracking_path(company, stop), tasks.arrive_at_stop(company, stop)
    html = client.get(path).text
    attempt.sign(receiver_name=MARKUP, remark=MARKUP)
    read_json(attempt.complete())
    html += client.get(path).text
    assert "<x-injected>" not in html
    assert "Signed by &#34;&gt;&lt;x-injected&gt;{name}{{7*7}}" in html


@pytest.mark.parametrize(
    ("accepted_languages", "expected_tag"),
    [("fr-CA,en;q=0.8", 'lang="fr" dir="ltr"'), ("de,ar;q=0.5", 'lang="ar" dir="rtl"'), ("de", 'lang="en" dir="ltr"')],
)
def test_page_uses_the_browsers_language(client, path, accepted_languages, expected_tag):
    assert expected_tag in client.get(path, headers={"Accept-Language": accepted_languages}).text


@pytest.mark.parametrize("language", [Language.FR, Language.AR])
def test_translation_has_the_keys_and_placeholders_of_english(language):
    def list_placeholders(catalog):
        texts = {key: text if isinstance(text, str) else text["other"] for key, text in catalog.items()}
        return {key: {name for _, name, _, _ in Formatter().parse(text) if name} for key, text in texts.items()}

    assert list_placeholders(load_catalog(language)) == list_placeholders(load_catalog(Language.EN))


def test_sharing_again_gives_the_same_link(company, stop, path):
    assert issue_tracking_path(company, stop) == path


@pytest.mark.parametrize("alter", [lambda path: path[:-1], lambda path: path + "0", lambda path: path + "%00"])
def test_altered_link_gets_a_page_that_says_so(client, path, alter):
    response = client.get(alter(path))
    assert response.status_code == 404
    assert "This link does not work" in response.text


def test_revoked_link_opens_neither_the_page_nor_the_image(client, company):
    stop, key = create_signed_stop(company)
    path = issue_tracking_path(company, stop)
    company.customer.delete(f"/stops/{stop['id']}/tracking-link")
    assert [client.get(path).status_code, client.get(f"{path}/{key}").status_code] == [404, 404]


def test_reissuing_replaces_the_link(client, company, stop, path):
    company.dispatcher.post(f"/stops/{stop['id']}/tracking-link/reissue")
    assert [client.get(path).status_code, client.get(issue_tracking_path(company, stop)).status_code] == [404, 200]


@pytest.mark.parametrize(("days", "expected_status"), [(29, 200), (31, 410)])
@pytest.mark.parametrize(
    "end_stop",
    [tasks.deliver_stop, lambda company, stop: company.dispatcher.post(f"/tasks/{stop['task_id']}/cancel")],
    ids=["delivered", "cancelled"],
)
def test_link_expires_30_days_after_the_stop_ends(client, company, stop, path, end_stop, days, expected_status):
    end_stop(company, stop)
    with advance_clock(days=days):
        assert client.get(path).status_code == expected_status


def test_future_dated_completion_does_not_extend_the_link(client, company, stop, path):
    attempt = tasks.arrive_at_stop(company, stop)
    attempt.sign()
    read_json(attempt.complete(at="2099-01-01T10:00:00Z"))
    with advance_clock(days=31):
        assert client.get(path).status_code == 410


def test_link_of_an_open_stop_does_not_expire(client, path):
    with advance_clock(days=90):
        assert client.get(path).status_code == 200


def test_expired_link_can_be_reissued(client, company, stop, path):
    tasks.deliver_stop(company, stop)
    with advance_clock(days=31):
        url = read_json(company.add_member("dispatcher").put(f"/stops/{stop['id']}/tracking-link"))["url"]
        assert [client.get(path).status_code, client.get(url).status_code] == [404, 200]


def test_link_follows_a_rescheduled_stop(client, company, stop, path):
    tasks.fail_stop(company, stop)
    read_json(tasks.reschedule_stop(company, stop))
    assert "Next attempt" in client.get(path).text


def test_draft_has_no_link(company):
    stop = tasks.create_task(company, publish=False)["stops"][0]
    assert read_error(company.dispatcher.put(f"/stops/{stop['id']}/tracking-link")) == (409, "invalid_task_status")
