import pytest

from tests.support.mail import create_address
from tests.support.responses import read_json


def run_create_command(app, admin_email, time_zone="Europe/Paris"):
    company_options = ["--name", "Coursiers Lyon", "--time-zone", time_zone, "--phone-region", "FR"]
    admin_options = ["--admin-email", admin_email, "--admin-name", "Noa Roux"]
    return app.test_cli_runner().invoke(args=["company", "create", *company_options, *admin_options])


def test_created_companys_admin_can_sign_in(app, phone):
    email = create_address()
    run_create_command(app, email.upper())
    me = read_json(phone.sign_in(email).get("/me"))
    assert (me["member"]["role"], me["company"]["name"]) == ("admin", "Coursiers Lyon")


def test_create_command_names_an_invalid_option(app):
    result = run_create_command(app, create_address(), time_zone="Mars/Olympus")
    assert result.exit_code == 2
    assert "time_zone='Mars/Olympus'" in result.output


def test_new_company_sends_no_stop_emails(company):
    settings = read_json(company.admin.get("/company"))
    assert not any(settings[name] for name in ("email_on_underway", "email_on_delivered", "email_on_failed"))


def test_average_speed_defaults_to_30_kmh(company):
    assert read_json(company.driver.get("/company"))["average_speed_kmh"] == 30


def test_changed_settings_reach_every_member(company):
    settings = {"time_zone": "America/Chicago", "distance_unit": "mi", "average_speed_kmh": 42}
    company.admin.patch("/company", settings)
    assert read_json(company.driver.get("/me"))["company"].items() >= settings.items()


@pytest.mark.parametrize(
    ("field", "value"), [("time_zone", "../etc"), ("phone_region", "XX"), ("average_speed_kmh", 0), ("name", " ")]
)
def test_invalid_setting_is_a_field_error(company, field, value):
    response = company.admin.patch("/company", {field: value})
    assert (response.status_code, response.json["field_errors"][0]["field"]) == (422, field)
