import pytest

from dropslip import create_app
from dropslip.config import REQUIRED_SETTINGS, ConfigurationError


@pytest.mark.parametrize("name", REQUIRED_SETTINGS)
def test_server_refuses_to_start_without_a_required_setting(settings, name):
    with pytest.raises(ConfigurationError, match=name):
        create_app(settings | {name: ""})


def test_server_refuses_a_short_secret_key(settings):
    with pytest.raises(ConfigurationError, match="at least 32"):
        create_app(settings | {"SECRET_KEY": "secret"})


def test_server_refuses_an_unknown_smtp_security_mode(settings):
    with pytest.raises(ConfigurationError, match="SMTP_SECURITY='tls'"):
        create_app(settings | {"SMTP_SECURITY": "tls"})
