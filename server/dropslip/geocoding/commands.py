import csv
import gzip
import io
import sys
import zlib
from collections.abc import Iterator
from itertools import islice
from pathlib import Path
from typing import BinaryIO

import click
from flask.cli import AppGroup
from sqlalchemy import text

from dropslip.database import db
from dropslip.geocoding.data.bundled import load_bundled_data
from dropslip.geocoding.data.file_formats import UnknownFormatError, read_address_records
from dropslip.geocoding.data.storage import store_records
from dropslip.geocoding.models import House, Locality, Street, StreetSpelling

BATCH_SIZE = 20_000

commands = AppGroup("addresses", help="Load address data.")


@commands.command("import")
@click.argument("path", metavar="FILE", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def import_addresses(path: Path) -> None:
    """Load an OpenAddresses or GeoNames postal code file, plain or .gz. It is safe to repeat."""
    stored_count = skipped_count = 0
    with (
        path.open("rb") as file,
        click.progressbar(length=path.stat().st_size, label=path.name, file=sys.stderr) as bar,
    ):
        try:
            lines = _read_lines(file, is_compressed=path.suffix.lower() == ".gz")
            records = read_address_records(lines)
            while batch := list(islice(records, BATCH_SIZE)):
                usable_records = [record for record in batch if record]
                store_records(usable_records)
                db.session.commit()
                stored_count += len(usable_records)
                skipped_count += len(batch) - len(usable_records)
                bar.update(file.tell() - bar.pos)
        except (UnknownFormatError, UnicodeDecodeError, csv.Error, gzip.BadGzipFile, zlib.error, EOFError) as error:
            raise click.ClickException(f"{path}: {error} ({stored_count} records were stored first)") from error
    _update_planner_statistics()
    click.echo(f"Stored {stored_count} records. Skipped {skipped_count} without a number, a street or a position.")


@commands.command("import-bundled")
def import_bundled_addresses() -> None:
    """Load the bundled towns (GeoNames) and US sample addresses (OpenAddresses), if they are missing."""
    loaded_names = load_bundled_data()
    db.session.commit()
    click.echo(f"Loaded {' and '.join(loaded_names)}." if loaded_names else "The bundled data is already loaded.")


def _read_lines(file: BinaryIO, *, is_compressed: bool) -> Iterator[str]:
    return io.TextIOWrapper(gzip.GzipFile(fileobj=file) if is_compressed else file, encoding="utf-8-sig", newline="")


def _update_planner_statistics() -> None:
    for model in (Street, StreetSpelling, House, Locality):
        db.session.execute(text(f"ANALYZE {model.__tablename__}"))
    db.session.commit()
