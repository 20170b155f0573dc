import pytest
import requests

from tests.support.processes import ApiProcess

FORWARDED_FOR = {"X-Forwarded-For": "198.51.100.9, 203.0.113.7"}


def test_several_workers_without_redis_are_refused(settings, tmp_path):
    api = ApiProcess(settings | {"WEB_CONCURRENCY": "2"}, tmp_path / "api.log")

    with pytest.raises(RuntimeError, match="workers=2 requires REDIS_URL"), api:
        pass


@pytest.mark.parametrize(("proxy_count", "expected_ip"), [("0", "127.0.0.1"), ("1", "203.0.113.7")])
def test_client_ip_is_the_one_that_the_trusted_proxy_saw(settings, tmp_path, proxy_count, expected_ip):
    with ApiProcess(settings | {"PROXY_COUNT": proxy_count}, tmp_path / "api.log") as api:
        requests.get(f"{api.url}/health", headers=FORWARDED_FOR, timeout=60)

    assert api.log_path.read_text().splitlines()[-1].endswith(f"client_ip={expected_ip}")
