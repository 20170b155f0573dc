"""Tells a repeated request from a different request that reuses a client id."""

import hashlib
import json

from dropslip.errors import ApiError, ErrorCode


def hash_content(*parts: object) -> str:
    return hashlib.sha256(json.dumps(parts, sort_keys=True, default=str).encode()).hexdigest()


def require_same_content(client_id: str, stored_hash: str | None, content_hash: str | None) -> None:
    if stored_hash != content_hash:
        raise ApiError(409, ErrorCode.CLIENT_ID_REUSED, f"client_id={client_id} was already used with other content.")
