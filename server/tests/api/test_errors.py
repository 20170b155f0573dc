from tests.support.responses import read_error
from tests.support.tasks import build_stop, build_task


def test_invalid_field_is_named_with_its_value(company):
    response = company.dispatcher.post("/tasks", build_task(company, stops=[build_stop(company, lat=91.5)]))
    (field_error,) = response.json["field_errors"]
    assert field_error["field"] == "stops.0.lat"
    assert "91.5" in field_error["message"]


def test_missing_field_is_named_without_a_value(company):
    (field_error,) = company.dispatcher.get("/tasks/counts").json["field_errors"]
    assert field_error == {"field": "delivery_date", "message": "Missing data for required field."}


def test_unknown_path_gets_the_error_body(client):
    assert read_error(client.get("/nowhere")) == (404, "not_found")


def test_malformed_json_is_refused(company):
    response = company.dispatcher.post("/tasks", data="{", content_type="application/json")
    assert read_error(response)[1] == "invalid_request"
