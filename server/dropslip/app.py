"""The application factory."""

import os
import sys
from collections.abc import Callable, Mapping
from importlib import import_module
from itertools import pairwise
from pathlib import Path
from typing import Any

from flask import Flask
from flask_cors import CORS
from flask_migrate import Migrate

from dropslip.api.error_handlers import register_error_handlers
from dropslip.api.specification import Api, create_api
from dropslip.auth.guard import jwt_manager
from dropslip.companies.commands import commands as company_commands
from dropslip.config import build_flask_config
from dropslip.database import db
from dropslip.geocoding.commands import commands as address_commands
from dropslip.imports.commands import commands as import_commands
from dropslip.job_queue import create_celery
from dropslip.mail.sender import mail
from dropslip.operations.middleware import register_middleware
from dropslip.realtime.server import register_socket_server

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
FEATURES = (
    "auth",
    "companies",
    "members",
    "customers",
    "tasks",
    "events",
    "positions",
    "office",
    "attention",
    "search",
    "media",
    "notifications",
    "deliveries",
    "tracking",
    "geocoding",
    "imports",
    "proof",
    "reports",
    "operations",
)


class SynchronousFlask(Flask):
    def ensure_sync(self, func: Callable[..., Any]) -> Callable[..., Any]:
        """No view is a coroutine, and Flask would inspect every hook and decorator of a request for one."""
        return func


def register_routes(app: Flask) -> Api:
    api = create_api(app)
    for feature in FEATURES:
        api.register_blueprint(import_module(f"dropslip.{feature}.routes").blueprint)
    register_error_handlers(app)
    return api


def create_app(config: Mapping[str, str] | None = None) -> Flask:
    """Builds the server from `config`, or from the environment. Raises ConfigurationError if a setting is missing."""
    app = SynchronousFlask("dropslip", static_folder=None)
    for commands in (company_commands, address_commands, import_commands):
        app.cli.add_command(commands)
    # Flask builds the app before it looks up a command, and this command needs no setting.
    if ("imports", "check") in pairwise(sys.argv):
        return app
    app.config.update(build_flask_config(os.environ if config is None else config))
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt_manager.init_app(app)
    mail.init_app(app)
    if app.config["CORS_ORIGINS"]:
        CORS(app, max_age=3600, expose_headers=["Content-Disposition"])
    register_routes(app)
    register_socket_server(app)
    register_middleware(app)
    app.extensions["celery"] = create_celery(app)
    return app
