import json
from datetime import timedelta

import pytest

from tests.support import tasks
from tests.support.deliveries import create_accepted_stop, create_signed_stop, get_delivery, list_deliveries
from tests.support.responses import read_json


@pytest.fixture
def stop(company):
    return create_accepted_stop(company)


@pytest.fixture
def task(stop):
    return {"id": stop["task_id"]}


def list_earlier_outcomes(delivery):
    return [attempt["outcome"] for attempt in delivery["earlier_attempts"]]


def test_delivered_stop_shows_the_times_and_receipt_of_the_monitor(company):
    stop, image_key = create_signed_stop(company)
    delivery, monitored = get_delivery(company, stop), tasks.get_stop(company, stop)
    receipt = delivery["final_attempt"]["receipt"]
    assert (receipt["receiver_name"], receipt["image_key"]) == ("J. Rivera", image_key)
    assert all(delivery[name] == monitored[name] for name in ("status", "arrived_at", "completed_at"))


def test_response_holds_no_note_scan_surname_or_other_stop(company):
    stops = [tasks.build_stop(company, notes="secret"), tasks.build_stop(company, address="9 Secret Lane")]
    stops[1]["customer_id"] = company.add_customer()
    attempt = tasks.arrive_at_stop(company, tasks.create_accepted_task(company, stops=stops)["stops"][0])
    read_json(attempt.scan("secret", matched=False))
    read_json(attempt.report("failed", note="secret"))
    read_json(attempt.complete())
    text = json.dumps(list_deliveries(company)).lower()
    assert "recipient_absent" in text
    assert "secret" not in text
    assert "okafor" not in text


def test_declined_task_reads_as_scheduled_with_no_driver(company):
    task = tasks.create_task(company)
    tasks.decline_task(company.driver, task)
    delivery = get_delivery(company, task["stops"][0])
    assert (delivery["status"], delivery["driver_first_name"]) == ("scheduled", None)


def test_position_is_shown_while_the_driver_heads_to_this_stop(company, task, stop):
    tasks.start_stop(company, stop)
    tasks.send_position(company.driver, task, stop_id=stop["id"], lat=38.5)
    assert get_delivery(company, stop)["position"]["lat"] == 38.5


def test_position_sent_on_the_way_to_another_stop_is_hidden(company):
    task = tasks.create_accepted_task(company, 2)
    tasks.start_stop(company, task["stops"][0])
    tasks.send_position(company.driver, task, stop_id=task["stops"][1]["id"])
    assert [delivery["position"] for delivery in list_deliveries(company)] == [None, None]


def test_position_is_hidden_once_the_driver_releases_the_stop(company, task, stop):
    attempt = tasks.start_stop(company, stop)
    tasks.send_position(company.driver, task, stop_id=stop["id"])
    read_json(attempt.send("stop_released"))
    delivery = get_delivery(company, stop)
    assert (delivery["status"], delivery["position"], delivery["earlier_attempts"]) == ("scheduled", None, [])


def test_next_weeks_stop_has_no_position_while_the_driver_works_today(company, task, stop):
    later_task = tasks.create_accepted_task(company, delivery_date=str(company.today + timedelta(days=7)))
    tasks.start_stop(company, stop)
    tasks.send_position(company.driver, task, stop_id=stop["id"])
    assert get_delivery(company, later_task["stops"][0])["position"] is None


def test_receipt_code_shown_to_the_customer_verifies_the_receipt(company, stop):
    response = tasks.arrive_at_stop(company, stop).enter_code(get_delivery(company, stop)["receipt_code"])
    assert read_json(response)["code_verified"] is True


def test_receipt_code_is_hidden_once_the_stop_ends(company, stop):
    tasks.fail_stop(company, stop)
    assert get_delivery(company, stop)["receipt_code"] is None


def test_stop_of_a_cancelled_task_is_cancelled(company, task, stop):
    company.dispatcher.post(f"/tasks/{task['id']}/cancel")
    assert get_delivery(company, stop)["status"] == "cancelled"


def test_withdrawn_stop_is_cancelled(company):
    task = tasks.create_accepted_task(company, 2)
    read_json(tasks.remove_stop(company, task))
    assert get_delivery(company, task["stops"][0])["status"] == "cancelled"


def test_moved_stop_is_one_scheduled_delivery_with_no_failure(company, stop):
    tasks.start_stop(company, stop)
    read_json(tasks.move_stops(company, [stop]))
    (delivery,) = list_deliveries(company)
    assert (delivery["status"], delivery["final_attempt"], delivery["earlier_attempts"]) == ("scheduled", None, [])


def test_rescheduled_stop_leads_to_its_copy_and_keeps_its_history(company, stop):
    tasks.fail_stop(company, stop)
    tomorrow = str(company.today + timedelta(days=1))
    read_json(tasks.reschedule_stop(company, stop, delivery_date=tomorrow))
    delivery = get_delivery(company, stop)
    assert (delivery["status"], delivery["delivery_date"]) == ("scheduled", tomorrow)
    assert list_earlier_outcomes(delivery) == ["failed"]


def test_second_attempt_delivers_with_the_first_in_its_history(company, stop):
    read_json(tasks.start_stop(company, stop).report("retry"))
    tasks.deliver_stop(company, stop)
    delivery = get_delivery(company, stop)
    assert (delivery["final_attempt"]["outcome"], list_earlier_outcomes(delivery)) == ("delivered", ["retry"])


def test_partial_delivery_lists_the_undelivered_packages(company, stop):
    attempt = tasks.arrive_at_stop(company, stop)
    attempt.sign()
    attempt.report("partial", "damaged", undelivered_codes=["PK-2"])
    attempt.complete()
    assert get_delivery(company, stop)["final_attempt"]["undelivered_codes"] == ["PK-2"]


def test_ended_route_reads_as_not_attempted(company, task, stop):
    tasks.start_stop(company, stop)
    read_json(tasks.end_route(company.driver, task))
    assert get_delivery(company, stop)["final_attempt"]["outcome"] == "not_attempted"


def test_office_outcome_is_labelled_without_its_reason(company, stop):
    read_json(tasks.record_outcome(company, stop, "delivered", reason="secret"))
    delivery = get_delivery(company, stop)
    assert delivery["final_attempt"]["is_recorded_by_office"] is True
    assert "secret" not in json.dumps(delivery)


def test_outcome_that_the_office_took_back_leaves_no_history(company):
    stop = tasks.create_accepted_task(company, 2)["stops"][0]
    tasks.deliver_stop(company, stop)
    read_json(tasks.record_outcome(company, stop, "pending"))
    delivery = get_delivery(company, stop)
    assert (delivery["status"], delivery["earlier_attempts"]) == ("scheduled", [])


def test_withdrawn_stop_with_an_outcome_shows_that_outcome(company, accepted_task):
    stop = accepted_task["stops"][0]
    tasks.remove_stop(company, accepted_task)
    tasks.decide_conflict(company, "apply", tasks.sync_offline_delivery(company, stop))
    assert get_delivery(company, stop)["status"] == "delivered"


def test_receipt_code_is_hidden_once_its_mode_is_removed(company, task, stop):
    read_json(tasks.edit_stop(company, task, allowed_receipt_modes=["signature"]))
    assert get_delivery(company, stop)["receipt_code"] is None


def test_driver_whose_data_was_deleted_has_no_first_name(company, stop):
    company.driver.delete("/me")
    assert get_delivery(company, stop)["driver_first_name"] is None


def test_customer_with_stops_cannot_read_another_customers_stop(company, stop):
    other_stop = create_accepted_stop(company, customer_id=company.add_customer())
    assert company.customer.get(f"/stops/{other_stop['id']}").status_code == 404


def test_position_is_hidden_once_the_driver_arrives(company, task, stop):
    attempt = tasks.start_stop(company, stop)
    tasks.send_position(company.driver, task, stop_id=stop["id"])
    read_json(attempt.arrive())
    assert get_delivery(company, stop)["position"] is None


def test_withdrawn_stop_shows_no_eta(company, accepted_task):
    first_stop, withdrawn_stop = accepted_task["stops"]
    tasks.start_stop(company, first_stop)
    tasks.send_position(
        company.driver, accepted_task, etas=[{"stop_id": withdrawn_stop["id"], "eta": tasks.get_timestamp()}]
    )
    read_json(tasks.remove_stop(company, accepted_task, stop_index=1))
    delivery = get_delivery(company, withdrawn_stop)
    assert (delivery["eta"], delivery["eta_updated_at"]) == (None, None)


def test_withdrawn_stop_shows_no_driver_or_confirmation(company, accepted_task):
    read_json(tasks.remove_stop(company, accepted_task))
    delivery = get_delivery(company, accepted_task["stops"][0])
    assert (delivery["driver_first_name"], delivery["confirmed_at"]) == (None, None)


def test_accepted_task_shows_the_drivers_first_name(company, stop):
    assert get_delivery(company, stop)["driver_first_name"] == "Sam"


def test_reference_is_the_tasks_where_the_stop_has_no_order_reference(company):
    task = tasks.create_task(company, ref="R-7")
    assert get_delivery(company, task["stops"][0])["reference"] == "R-7"
