import json
import subprocess
import sys
from pathlib import Path

from tests.imports.files import build_csv

SERVER_DIRECTORY = Path(__file__).parents[2]


def test_command_needs_no_database_and_no_settings(tmp_path):
    path = tmp_path / "stops.csv"
    path.write_bytes(build_csv([["Customer", "Address"], ["Zoë", "7 Oak Street"]]))
    command = [sys.executable, "-m", "flask", "--app", "dropslip", "imports", "check", path, "--region", "US"]

    result = subprocess.run(command, cwd=SERVER_DIRECTORY, env={}, capture_output=True, check=True)

    assert json.loads(result.stdout)["stops"][0]["customer_name"] == "Zoë"


def test_command_exits_with_1_when_a_row_has_an_error(app, tmp_path):
    path = tmp_path / "stops.csv"
    path.write_bytes(build_csv([["Customer", "Address"], ["Ann", ""]]))

    result = app.test_cli_runner().invoke(args=["imports", "check", str(path), "--region", "US"])

    assert result.exit_code == 1
    assert json.loads(result.stdout)["errors"][0]["error_code"] == "missing_address"
