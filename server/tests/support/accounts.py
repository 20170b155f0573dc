"""Creates companies and signed-in members. Each test has its own, so the database is never emptied."""

from dataclasses import dataclass
from datetime import UTC, date, datetime
from functools import cached_property
from uuid import uuid4
from zoneinfo import ZoneInfo

from dropslip.auth.tokens import issue_token
from dropslip.companies.models import Company
from dropslip.customers.models import Customer
from dropslip.database import db
from dropslip.members.models import Member, Role


def create_client_id():
    return str(uuid4())


def find_midday_time_zone():
    """A zone in which the date does not change while the tests run."""
    return f"Etc/GMT{datetime.now(UTC).hour - 12:+d}"


@dataclass
class User:
    """An HTTP client that carries one member's token."""

    app: object
    id: str
    email: str
    token: str

    def request(self, method, path, json=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        return self.app.test_client().open(path, method=method, json=json, headers=headers, **options)

    def get(self, path, **query):
        return self.request("GET", path, query_string=query or None)

    def post(self, path, json=None, **options):
        return self.request("POST", path, json, **options)

    def put(self, path, json=None):
        return self.request("PUT", path, json)

    def patch(self, path, json=None):
        return self.request("PATCH", path, json)

    def delete(self, path):
        return self.request("DELETE", path)


class Tenant:
    """A company, with a member of each role created on first use."""

    def __init__(self, app, **columns):
        self.app = app
        defaults = {"name": "Riverton Couriers", "time_zone": find_midday_time_zone(), "phone_region": "US"}
        company = self.save(Company(**defaults | columns))
        self.id = str(company.id)
        self.time_zone = company.time_zone

    @property
    def today(self) -> date:
        return datetime.now(ZoneInfo(self.time_zone)).date()

    def save(self, record):
        with self.app.app_context():
            db.session.add(record)
            db.session.commit()
        return record

    def add_customer(self, name="Harbor Café", **columns):
        return str(self.save(Customer(company_id=self.id, name=name, **columns)).id)

    def add_member(self, role, display_name="Alex Morgan", email=None, **columns):
        email = email or f"{uuid4().hex[:12]}@example.com"
        member = self.save(
            Member(company_id=self.id, role=Role(role), display_name=display_name, email=email, **columns)
        )
        with self.app.app_context():
            token = issue_token(email, member)
            db.session.commit()
        return User(self.app, str(member.id), email, token)

    @cached_property
    def customer_id(self):
        return self.add_customer("Corner Pharmacy")

    @cached_property
    def admin(self):
        return self.add_member("admin", "Ada Nolan")

    @cached_property
    def dispatcher(self):
        return self.add_member("dispatcher", "Dana Reyes")

    @cached_property
    def driver(self):
        return self.add_member("driver", "Sam Okafor")

    @cached_property
    def other_driver(self):
        return self.add_member("driver", "Lena Marsh")

    @cached_property
    def customer(self):
        return self.add_member("customer", "Mei Chen", customer_id=self.customer_id)

    @cached_property
    def other_customer(self):
        return self.add_member("customer", "Ira Bell", customer_id=self.add_customer())
