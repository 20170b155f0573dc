"""Public address data, shared by all companies, and the pins that each company confirmed."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from dropslip.database import Model
from dropslip.geocoding.matches import Precision

# Byte order lets a plain index serve prefix searches.
KEY_TYPE = Text(collation="C")


class Street(Model):
    """The part of a street that lies in one town, postcode and grid cell."""

    __tablename__ = "address_streets"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    name_key: Mapped[str]
    core_key: Mapped[str] = mapped_column(KEY_TYPE, index=True)
    # Town, region and postcode are empty where the source has none.
    town: Mapped[str]
    town_key: Mapped[str]
    region: Mapped[str]
    postcode: Mapped[str]
    postcode_key: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]


class StreetSpelling(Model):
    """A street's core key with one letter deleted, or as it is. Two keys one typo apart share a spelling."""

    __tablename__ = "address_street_spellings"

    spelling: Mapped[str] = mapped_column(KEY_TYPE, primary_key=True)
    core_key: Mapped[str] = mapped_column(KEY_TYPE, primary_key=True)


class House(Model):
    __tablename__ = "address_houses"

    street_id: Mapped[UUID] = mapped_column(ForeignKey("address_streets.id"), primary_key=True)
    number_key: Mapped[str] = mapped_column(KEY_TYPE, primary_key=True)
    number: Mapped[str]
    # 12 for "12b". It finds the closest house when a number is absent.
    number_value: Mapped[int]
    lat: Mapped[float]
    lng: Mapped[float]


class Locality(Model):
    """A town or a postcode."""

    __tablename__ = "address_localities"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    precision: Mapped[Precision]
    key: Mapped[str] = mapped_column(KEY_TYPE, index=True)
    label: Mapped[str]
    region: Mapped[str]
    country: Mapped[str]
    time_zone: Mapped[str]
    population: Mapped[int]
    lat: Mapped[float]
    lng: Mapped[float]


class AddressDataset(Model):
    """Records that a bundled dataset is loaded."""

    __tablename__ = "address_datasets"

    name: Mapped[str] = mapped_column(primary_key=True)


class ConfirmedPin(Model):
    __tablename__ = "confirmed_pins"
    __table_args__ = (Index(None, "company_id", "confirmed_at"),)

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    address_key: Mapped[str] = mapped_column(KEY_TYPE, primary_key=True)
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    confirmed_at: Mapped[datetime]
