"""Finds or creates the customer of each imported stop.

A name alone never matches: a customer who signs in sees every delivery of the record.
"""

from collections.abc import Iterator, Sequence
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Text, any_, func, literal, select

from dropslip.customers.models import Customer
from dropslip.database import db
from dropslip.geocoding.normalization import build_address_key, build_text_key, split_words
from dropslip.imports.models import ImportStop
from dropslip.tasks.models import Stop

# A normalised name, with a phone number or a normalised address.
Identity = tuple[str, str]


class CustomerMatcher:
    def __init__(self, company_id: UUID, stops: Sequence[ImportStop]) -> None:
        self._company_id = company_id
        self._by_account_number: dict[str, Customer] = {}
        self._by_identity: dict[Identity, list[Customer]] = {}
        self.created_customers: list[Customer] = []
        for customer, address in self._fetch_candidates(stops):
            self._index_customer(customer, customer.phone, address)

    def match_customer(self, stop: ImportStop) -> Customer | None:
        """Returns None for a stop with no name. A new customer is added to the session."""
        name = stop.customer_name or stop.recipient_name
        customer = self._by_account_number.get((stop.account_number or "").casefold())
        if customer is None and name:
            customer = self._find_by_identity(name, stop) or self._create_customer(name, stop)
            # Without the number, a later row of another account could match the same record.
            customer.account_number = customer.account_number or stop.account_number
            self._index_customer(customer, stop.contact_phone, stop.address)
        return customer

    def _fetch_candidates(self, stops: Sequence[ImportStop]) -> Iterator[tuple[Customer, str | None]]:
        """Yields each customer who shares an account number, a phone or a past address with some stop."""
        own_customers = select(Customer).where(Customer.company_id == self._company_id).order_by(Customer.created_at)
        account_numbers = list({stop.account_number.lower() for stop in stops if stop.account_number})
        phones = list({stop.contact_phone for stop in stops if stop.contact_phone})
        address_keys = list({build_address_key(stop.address) for stop in stops if stop.address})
        has_account_or_phone = (func.lower(Customer.account_number) == any_(literal(account_numbers, ARRAY(Text)))) | (
            Customer.phone == any_(literal(phones, ARRAY(Text)))
        )
        for customer in db.session.scalars(own_customers.where(has_account_or_phone)):
            yield customer, None
        past_addresses = (
            own_customers.add_columns(Stop.address)
            .join(Stop, Stop.customer_id == Customer.id)
            .where(Stop.company_id == self._company_id, Stop.withdrawn_at.is_(None))
            .where(Stop.address_key == any_(literal(address_keys, ARRAY(Text))))
            .distinct()
        )
        yield from db.session.execute(past_addresses)

    def _find_by_identity(self, name: str, stop: ImportStop) -> Customer | None:
        for identity in list_identities(name, stop.contact_phone, stop.address):
            for customer in self._by_identity.get(identity, []):
                # Two account numbers are two customers, whatever else they share.
                if not (stop.account_number and customer.account_number):
                    return customer
        return None

    def _create_customer(self, name: str, stop: ImportStop) -> Customer:
        customer = Customer(
            id=uuid4(),
            company_id=self._company_id,
            name=name,
            phone=stop.contact_phone,
        )
        db.session.add(customer)
        self.created_customers.append(customer)
        return customer

    def _index_customer(self, customer: Customer, phone: str | None, address: str | None) -> None:
        if customer.account_number:
            self._by_account_number.setdefault(customer.account_number.casefold(), customer)
        for identity in list_identities(customer.name, phone, address):
            customers = self._by_identity.setdefault(identity, [])
            if customer not in customers:
                customers.append(customer)


def list_identities(name: str, phone: str | None, address: str | None) -> list[Identity]:
    """The address keeps its unit here, since two people of one name can live in one building."""
    details = [phone, " ".join(split_words(address or ""))]
    return [(build_text_key(name) or name, detail) for detail in details if detail]
