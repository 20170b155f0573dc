from datetime import timedelta

import pytest

from dropslip.auth.tokens import TOKEN_LIFETIME
from tests.support.clock import advance_clock
from tests.support.processes import ApiProcess, wait_until
from tests.support.sockets import connect_socket

REMAINING_LIFETIME = timedelta(seconds=8)


@pytest.fixture
def api(settings, tmp_path):
    with ApiProcess(settings, tmp_path / "api.log") as process:
        yield process


def test_expiry_disconnects_only_that_tokens_socket(api, company):
    with connect_socket(api.url, company.admin.token) as other_socket:
        with advance_clock(seconds=(REMAINING_LIFETIME - TOKEN_LIFETIME).total_seconds()):
            expiring_token = company.dispatcher.token
        with connect_socket(api.url, expiring_token) as socket:
            wait_until(lambda: not socket.namespaces, "the socket is disconnected", timeout_seconds=30)
        assert other_socket.namespaces
