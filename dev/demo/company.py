"""The demo company's people and customers."""

import json
from dataclasses import dataclass
from pathlib import Path
from zoneinfo import ZoneInfo

from flask import Flask

from dev.demo.api import Json, User, create_user
from dev.server.accounts import create_company

ACCOUNTS = json.loads(Path(__file__).with_name("accounts.json").read_text())
COMPANY_NAME = "Clear Creek Couriers"
TIME_ZONE = ZoneInfo("America/Denver")

OTHER_DRIVER_NAMES = ("Lena Fischer", "Marcus Bell", "Sofia Alvarez", "Tom Okafor", "Aisha Rahman")
# The first is the customer of the demo's customer account.
CUSTOMER_NAMES = (
    "Juniper Pharmacy",
    "Olde Town Books",
    "Ralston Hardware",
    "Front Range Dental",
    "Two Ponds Veterinary",
    "Blue Spruce Bakery",
    "Kipling Auto Parts",
    "Standley Lake Florist",
    "Café Miramonte",
    "Foothills Office Supply",
    "Apex Physical Therapy",
    "Leyden Garden Center",
    "Wadsworth Cycles",
    "Majestic View School",
    "Copper Kettle Deli",
    "Van Bibber Optics",
)


@dataclass(frozen=True)
class DemoCompany:
    admin: User
    dispatcher: User
    customer: User
    # The first is the demo's driver account.
    drivers: list[User]
    customers: list[Json]


def build_driver_email(name: str) -> str:
    return f"{name.split()[0].lower()}@dropslip.example"


def add_company(app: Flask, name: str) -> str:
    with app.app_context():
        return create_company(name=name, time_zone=TIME_ZONE.key, phone_region="US", distance_unit="mi")


def add_customer(dispatcher: User, name: str, index: int) -> Json:
    mailbox_name = name.split()[-1].lower()
    fields = {"phone": f"+1303555{110 + index:04d}", "email": f"{mailbox_name}@customers.example"}
    return dispatcher.send("POST", "/customers", {"name": name, "account_number": f"C-{1041 + index * 7}", **fields})


def create_demo_company(app: Flask) -> DemoCompany:
    company_id = add_company(app, COMPANY_NAME)
    dispatcher = create_user(app, company_id, "dispatcher", **ACCOUNTS["dispatcher"])
    customers = [add_customer(dispatcher, name, index) for index, name in enumerate(CUSTOMER_NAMES)]
    drivers = [ACCOUNTS["driver"], *({"name": name, "email": build_driver_email(name)} for name in OTHER_DRIVER_NAMES)]
    return DemoCompany(
        admin=create_user(app, company_id, "admin", **ACCOUNTS["admin"]),
        dispatcher=dispatcher,
        customer=create_user(app, company_id, "customer", **ACCOUNTS["customer"], customer_id=customers[0]["id"]),
        drivers=[create_user(app, company_id, "driver", **account) for account in drivers],
        customers=customers,
    )


def create_empty_company(app: Flask) -> None:
    create_user(app, add_company(app, "Summit Parcel"), "admin", **ACCOUNTS["emptyCompanyAdmin"])
