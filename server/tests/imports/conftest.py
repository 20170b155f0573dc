import pytest

from tests.support.addresses import store_test_addresses


@pytest.fixture(scope="package", autouse=True)
def address_data(app):
    store_test_addresses(app)
