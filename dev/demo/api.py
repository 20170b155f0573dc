"""Calls the real API in process, so that the demo's records obey every rule."""

from dataclasses import dataclass
from typing import Any

from flask import Flask

from dev.server.accounts import create_member

Json = dict[str, Any]


@dataclass(frozen=True)
class User:
    app: Flask
    id: str
    token: str

    def send(self, method: str, path: str, json: Json | None = None, **options: Any) -> Json:
        headers = {"Authorization": f"Bearer {self.token}"}
        response = self.app.test_client().open(path, method=method, json=json, headers=headers, **options)
        if response.status_code >= 400:
            raise RuntimeError(f"{method} {path} answered {response.status_code}: {response.text}")
        return response.get_json(silent=True) or {}


def create_user(app: Flask, company_id: str, role: str, name: str, email: str, **columns: Any) -> User:
    with app.app_context():
        return User(app, **create_member(company_id=company_id, role=role, display_name=name, email=email, **columns))
