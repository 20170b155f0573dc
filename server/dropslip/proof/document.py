"""What a proof of delivery says, apart from how it is drawn."""

from dataclasses import dataclass

# A label's catalog key and its value. A row with no value is left out.
Row = tuple[str, str | None]


@dataclass(frozen=True)
class AttemptSection:
    title: str
    status: str
    rows: list[Row]
    image_keys: list[str]


@dataclass(frozen=True)
class StopSection:
    title: str
    status: str
    rows: list[Row]
    attempts: list[AttemptSection]


@dataclass(frozen=True)
class ProofDocument:
    company_name: str
    subject: str
    stops: list[StopSection]
