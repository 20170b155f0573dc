from kombu import Connection
from sqlalchemy import text

from dropslip.database import db
from dropslip.operations.jobs import delete_consumed_broker_messages


def test_cleanup_deletes_only_consumed_messages(app, settings):
    with Connection(f"sqla+{settings['DATABASE_URL']}") as broker, broker.SimpleQueue("cleanup", no_ack=True) as queue:
        queue.put("consumed")
        queue.put("waiting")
        queue.get_nowait()

        with app.app_context():
            delete_consumed_broker_messages()
            consumed_count = db.session.scalar(text("SELECT count(*) FROM kombu_message WHERE NOT visible"))

        assert consumed_count == 0
        assert queue.get_nowait().payload == "waiting"
