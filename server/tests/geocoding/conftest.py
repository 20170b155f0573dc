import pytest

from tests.support.addresses import store_test_addresses
from tests.support.responses import read_json


@pytest.fixture(scope="package", autouse=True)
def address_data(app):
    store_test_addresses(app)


@pytest.fixture
def search(company):
    return lambda query: read_json(company.dispatcher.get("/addresses", query=query))["items"]
