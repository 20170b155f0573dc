import click
from flask.cli import AppGroup
from marshmallow import Schema, ValidationError

from dropslip.api.fields import Body
from dropslip.companies.models import Company, DistanceUnit
from dropslip.companies.schemas import CompanyUpdateSchema
from dropslip.database import db
from dropslip.localization.languages import Language
from dropslip.members.models import Role
from dropslip.members.schemas import InvitationSchema
from dropslip.members.service import invite_member

commands = AppGroup("company", help="Manage companies.")


def load_options(schema: Schema, options: Body) -> Body:
    try:
        values: Body = schema.load(options)
    except ValidationError as error:
        lines = (f"{name}={options[name]!r}: {' '.join(messages)}" for name, messages in error.messages_dict.items())
        raise click.UsageError("\n".join(lines)) from error
    return values


@commands.command("create")
@click.option("--name", required=True, help="The company's name, as customers see it.")
@click.option("--time-zone", required=True, help="An IANA time zone, such as America/New_York.")
@click.option("--phone-region", required=True, help="The region of phone numbers with no country code, such as US.")
@click.option("--distance-unit", type=click.Choice([unit.value for unit in DistanceUnit]), default="km")
@click.option("--language", type=click.Choice([language.value for language in Language]), default="en")
@click.option("--admin-email", required=True, help="The address that the first admin signs in with.")
@click.option("--admin-name", required=True, help="The first admin's name.")
def create_company(admin_email: str, admin_name: str, **company_options: str) -> None:
    """Creates a company and invites its first admin."""
    company = Company(**load_options(CompanyUpdateSchema(), company_options))
    invitation = load_options(
        InvitationSchema(), {"email": admin_email, "display_name": admin_name, "role": Role.ADMIN}
    )
    db.session.add(company)
    db.session.flush()
    admin = invite_member(company.id, invitation)
    db.session.commit()
    click.echo(f"Created {company.name} ({company.id}). {admin.email} can now sign in.")
