"""Matches the drivers that a file names to the company's."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select

from dropslip.database import db
from dropslip.geocoding.normalization import fold_text
from dropslip.members.models import Member, Role


class DriverDirectory:
    """Finds an active driver by e-mail address, or by a full name that only one driver has."""

    def __init__(self, company_id: UUID) -> None:
        statement = select(Member).where(Member.company_id == company_id, Member.role == Role.DRIVER, Member.active)
        self._drivers_by_key: dict[str, list[Member]] = defaultdict(list)
        for driver in db.session.scalars(statement):
            for text in {driver.email or "", driver.display_name}:
                self._drivers_by_key[fold_text(text)].append(driver)

    def _find_driver(self, text: str) -> Member | None:
        drivers = self._drivers_by_key.get(fold_text(text), [])
        return drivers[0] if len(drivers) == 1 else None

    def find_common_driver(self, texts: list[str]) -> Member | None:
        """Returns the driver that every one of `texts` names."""
        drivers = {self._find_driver(text) for text in texts}
        return drivers.pop() if len(drivers) == 1 else None
