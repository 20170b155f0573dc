from tests.support import tasks


def test_delivery_names_its_receiver(company, accepted_task, stop):
    tasks.deliver_stop(company, stop, receiver_name="Grace Liu")
    assert tasks.list_events(company, accepted_task)[-1]["details"]["receiver_name"] == "Grace Liu"


def test_failure_names_its_category(company, accepted_task, stop):
    tasks.fail_stop(company, stop)
    assert tasks.list_events(company, accepted_task)[-1]["details"]["category"] == "recipient_absent"
