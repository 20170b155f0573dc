"""What a driver is told when the office changes their task."""

from tests.support import tasks
from tests.support.notifications import list_notification_types
from tests.support.responses import read_json


def test_new_driver_is_told_of_a_reassigned_task(company, accepted_task):
    read_json(tasks.reassign_task(company, accepted_task))
    assert list_notification_types(company.other_driver) == ["task_assigned"]


def test_driver_who_keeps_the_task_is_not_told_that_it_was_taken_away(company, accepted_task):
    read_json(tasks.reassign_task(company, accepted_task, company.driver))
    assert list_notification_types(company.driver) == ["task_assigned", "task_assigned"]


def test_driver_is_told_when_a_stop_moves_away(company, stop):
    read_json(tasks.move_stops(company, [stop]))
    assert list_notification_types(company.driver)[-1] == "task_changed"


def test_driver_is_told_when_a_stop_moves_in(company, stop):
    target = tasks.create_accepted_task(company, driver=company.other_driver)
    read_json(tasks.move_stops(company, [stop], target))
    assert list_notification_types(company.other_driver)[-1] == "task_changed"


def test_driver_is_told_of_an_outcome_that_the_office_recorded(company, stop):
    read_json(tasks.record_outcome(company, stop, "delivered"))
    assert list_notification_types(company.driver)[-1] == "task_changed"


def test_new_driver_is_told_when_the_former_drivers_proof_is_applied(company, accepted_task, stop):
    read_json(tasks.reassign_task(company, accepted_task))
    read_json(tasks.decide_conflict(company, "apply", tasks.sync_offline_delivery(company, stop)))
    assert list_notification_types(company.other_driver)[-1] == "task_changed"
