from tests.support.responses import read_error, read_json
from tests.support.tasks import create_task


def test_pages_hold_each_item_once(company):
    refs = {create_task(company, publish=index % 2 == 0)["ref"] for index in range(5)}
    pages = [read_json(company.dispatcher.get("/tasks", limit=2))]
    while pages[-1]["next_cursor"]:
        pages.append(read_json(company.dispatcher.get("/tasks", limit=2, cursor=pages[-1]["next_cursor"])))
    assert sorted(item["ref"] for page in pages for item in page["items"]) == sorted(refs)


def test_cursor_of_another_list_is_refused(company):
    create_task(company, 2)
    cursor = read_json(company.dispatcher.get("/search/stops", limit=1))["next_cursor"]
    assert read_error(company.dispatcher.get("/tasks", cursor=cursor)) == (422, "invalid_request")
