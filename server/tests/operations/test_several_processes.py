"""With REDIS_URL, several API processes act as one server."""

import shutil
from queue import Queue

import pytest
import requests
from redis import Redis

from tests.support.processes import ApiProcess, RedisProcess, wait_until
from tests.support.sockets import connect_socket
from tests.support.tasks import DriverAttempt

TIMEOUT_SECONDS = 60

pytestmark = pytest.mark.skipif(not shutil.which("redis-server"), reason="redis-server is not on PATH")


@pytest.fixture
def redis(tmp_path):
    with RedisProcess(tmp_path / "redis.log") as process:
        yield process


@pytest.fixture
def rest_api(settings, redis, tmp_path):
    with ApiProcess(settings | {"REDIS_URL": redis.url}, tmp_path / "rest-api.log") as process:
        yield process


@pytest.fixture
def dispatcher_socket(settings, redis, company, tmp_path):
    """A socket on another process than `rest_api`."""
    with (
        ApiProcess(settings | {"REDIS_URL": redis.url}, tmp_path / "socket-api.log") as api,
        connect_socket(api.url, company.dispatcher.token) as socket,
    ):
        wait_until(Redis.from_url(redis.url).pubsub_channels, "the socket's process listens to Redis")
        yield socket


def send_request(api, user, method, path, json=None):
    headers = {"Authorization": f"Bearer {user.token}"}
    return requests.request(method, api.url + path, json=json, headers=headers, timeout=TIMEOUT_SECONDS)


def start_stop_through(api, company, stop):
    attempt = DriverAttempt(company, stop)
    return send_request(api, company.driver, "PUT", f"/events/{attempt.id}", attempt.build_event("stop_underway"))


def test_event_written_through_one_process_reaches_a_socket_on_another(company, stop, rest_api, dispatcher_socket):
    messages = Queue()
    dispatcher_socket.on("changed", messages.put)
    start_stop_through(rest_api, company, stop)
    assert "events" in messages.get(timeout=TIMEOUT_SECONDS)["tags"]


def test_sign_out_through_one_process_disconnects_a_socket_on_another(company, rest_api, dispatcher_socket):
    assert send_request(rest_api, company.dispatcher, "POST", "/auth/signout").ok
    wait_until(lambda: not dispatcher_socket.namespaces, "the socket is disconnected")


def test_event_is_accepted_while_redis_is_down(company, stop, redis, rest_api):
    redis.kill()
    assert start_stop_through(rest_api, company, stop).status_code == 200
