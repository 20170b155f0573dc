import pytest

from tests.support.mail import get_mailbox
from tests.support.sign_in import Phone


@pytest.fixture
def mailbox(app):
    return get_mailbox(app)


@pytest.fixture
def phone(app):
    return Phone(app)
