def test_api_response_is_not_stored_by_http_caches(company):
    assert company.dispatcher.get("/tasks").headers["Cache-Control"] == "no-store"
