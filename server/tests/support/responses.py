def read_json(response):
    """Returns the body of a successful response."""
    assert response.status_code < 300, response.text
    return None if response.status_code == 204 else response.json


def read_error(response):
    """Returns the status and the error code of a refusal."""
    assert response.status_code >= 400, response.text
    return response.status_code, response.json["error_code"]
