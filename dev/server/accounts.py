"""Creates companies and signed-in members directly, for the demo and for Playwright's set-up."""

from typing import Any

from dropslip.auth.memberships import record_sign_in
from dropslip.auth.tokens import issue_token
from dropslip.companies.models import Company
from dropslip.database import db
from dropslip.members.models import Member


def create_company(**columns: Any) -> str:
    company = Company(**columns)
    db.session.add(company)
    db.session.commit()
    return str(company.id)


def create_member(**columns: Any) -> dict[str, str]:
    """Returns the member's `id` and a `token`."""
    member = Member(**columns)
    db.session.add(member)
    db.session.flush()
    record_sign_in(member, columns["email"])
    token = issue_token(columns["email"], member)
    db.session.commit()
    return {"id": str(member.id), "token": token}
