import pytest
from sqlalchemy import Text, cast, literal_column, select

from dropslip.database import Model, db
from dropslip.notifications.models import Notification
from dropslip.positions.models import DriverPosition
from tests.support import tasks
from tests.support.mail import create_address
from tests.support.responses import read_json

NAME = "Zebulon Quarrington"


def create_member_records(company):
    """Has every role act, and returns a task in progress with one delivered and one failed stop."""
    tasks.decline_task(company.driver, tasks.create_task(company))
    tasks.create_conflict(company)
    stops = [tasks.build_stop(company, recipient_email=company.customer.email) for _ in range(3)]
    task = tasks.create_accepted_task(company, stops=stops)
    tasks.deliver_stop(company, task["stops"][0])
    read_json(tasks.record_outcome(company, task["stops"][1], "failed"))
    tasks.send_position(company.driver, task)
    return task


def read_responses(company, task):
    task_path, stop_ids = f"/tasks/{task['id']}", [stop["id"] for stop in task["stops"]]
    paths = ["/members", "/customers", "/tasks", "/attention", "/positions", "/notifications", task_path]
    paths += [f"{task_path}/events", f"/customers/{company.customer_id}/addresses"]
    paths += [f"/office/stops/{stop_id}" for stop_id in stop_ids]
    responses = [company.admin.get(path) for path in paths]
    responses.append(company.add_member("customer", customer_id=company.customer_id).get("/stops"))
    responses.append(company.admin.get(read_json(company.admin.put(f"/stops/{stop_ids[0]}/tracking-link"))["url"]))
    assert all(response.status_code == 200 for response in responses)
    return " ".join(response.text for response in responses)


def list_tables_containing(app, text):
    with app.app_context():
        return [
            name
            for name, table in Model.metadata.tables.items()
            if db.session.scalar(select(1).select_from(table).where(cast(literal_column(name), Text).contains(text)))
        ]


@pytest.mark.parametrize("role", ["dispatcher", "driver", "customer"])
def test_name_and_email_are_in_no_response(company, role):
    user = getattr(company, role)
    user.patch("/me", {"display_name": NAME})
    company.admin.put(f"/customers/{company.customer_id}", {"name": "Corner Pharmacy", "email": company.customer.email})
    task = create_member_records(company)
    assert user.delete("/me").status_code == 204
    text = read_responses(company, task)
    assert [value for value in (*NAME.split(), user.email) if value in text] == []


@pytest.mark.parametrize("role", ["dispatcher", "driver", "customer"])
def test_name_and_email_are_in_no_table(app, phone, company, role):
    user, unique_name = getattr(company, role), create_address()
    user.patch("/me", {"display_name": unique_name})
    create_member_records(company)
    phone.request_code(user.email)
    assert list_tables_containing(app, unique_name) == ["members"]
    user.delete("/me")
    assert list_tables_containing(app, unique_name) + list_tables_containing(app, user.email) == []


def test_delivery_records_are_kept_under_former_user(company):
    task = create_member_records(company)
    company.driver.delete("/me")
    kept_task = tasks.get_task(company, task)
    assert (kept_task["driver"]["display_name"], kept_task["stops"][0]["status"]) == ("Former user", "delivered")


def test_former_user_is_named_in_the_company_language(company):
    company.admin.patch("/company", {"language": "fr"})
    task = tasks.create_task(company)
    company.driver.delete("/me")
    assert tasks.get_task(company, task)["driver"]["display_name"] == "Ancien utilisateur"


def test_position_is_erased(app, company):
    create_member_records(company)
    company.driver.delete("/me")
    with app.app_context():
        assert db.session.get(DriverPosition, company.driver.id) is None


def test_notifications_are_erased(app, company):
    create_member_records(company)
    company.driver.delete("/me")
    with app.app_context():
        assert db.session.scalars(select(Notification).filter_by(member_id=company.driver.id)).all() == []


def test_deleted_member_cannot_be_reactivated(company):
    company.driver.delete("/me")
    assert company.admin.post(f"/members/{company.driver.id}/reactivate").status_code == 404


def test_membership_of_another_company_stays(company, other_company):
    other_membership = other_company.add_member("driver", email=company.driver.email)
    company.driver.delete("/me")
    assert [user.get("/me").status_code for user in (company.driver, other_membership)] == [401, 200]
