"""Prints the OpenAPI description: `python -m dropslip.openapi > openapi.json`."""

import json

from flask import Flask

from dropslip.app import register_routes

if __name__ == "__main__":
    print(json.dumps(register_routes(Flask("dropslip")).spec.to_dict(), indent=2))
