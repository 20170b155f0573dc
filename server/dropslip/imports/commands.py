import json
import sys
from typing import BinaryIO

import click
import phonenumbers
from flask.cli import AppGroup

from dropslip.imports.reader.dates import DateOrder
from dropslip.imports.reader.limits import MAX_FILE_BYTES
from dropslip.imports.reader.report import build_report

commands = AppGroup("imports", help="Work with delivery files.")


@commands.command("check", with_appcontext=False)
@click.argument("file", type=click.File("rb"))
@click.option("--region", required=True, help="The country, such as US, of phone numbers and the code page.")
@click.option(
    "--date-order",
    type=click.Choice([order.value for order in DateOrder]),
    help="How to read a date such as 03/04/2027.",
)
def check_file(file: BinaryIO, region: str, date_order: str | None) -> None:
    """Print the stops and errors in FILE as JSON, and exit with 1 if there are errors. It needs no database."""
    if region.upper() not in phonenumbers.SUPPORTED_REGIONS:
        raise click.BadParameter(f"{region!r} is not an ISO 3166 country code.", param_hint="--region")
    report = build_report(file.read(MAX_FILE_BYTES + 1), region.upper(), DateOrder(date_order) if date_order else None)
    # JSON is UTF-8, whatever the terminal's locale.
    click.echo(json.dumps(report, indent=2, ensure_ascii=False).encode())
    sys.exit(1 if report["errors"] else 0)
