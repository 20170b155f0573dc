from tests.support.responses import read_json


def list_notification_types(user):
    """Oldest first."""
    return [item["type"] for item in reversed(read_json(user.get("/notifications"))["items"])]
