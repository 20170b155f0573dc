import pytest
from sqlalchemy import create_engine

from dropslip.database import db
from tests.support.processes import find_free_port
from tests.support.responses import read_error


@pytest.fixture
def database_outage(app, monkeypatch):
    engine = create_engine(f"postgresql+psycopg://127.0.0.1:{find_free_port()}/dropslip")
    with app.app_context():
        monkeypatch.setitem(db.engines, None, engine)


@pytest.mark.usefixtures("database_outage")
def test_readiness_fails_without_the_database(client):
    assert read_error(client.get("/ready")) == (503, "service_unavailable")


@pytest.mark.usefixtures("database_outage")
def test_health_does_not_need_the_database(client):
    assert client.get("/health").status_code == 200


def test_readiness_fails_without_the_configured_redis(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "REDIS_URL", f"redis://127.0.0.1:{find_free_port()}/0")

    assert read_error(client.get("/ready")) == (503, "service_unavailable")
