from collections.abc import Callable
from dataclasses import dataclass, field

ROLES = ("admin", "dispatcher", "driver", "customer")
OFFICE = ("admin", "dispatcher")


@dataclass
class Request:
    path: str
    json: object = None
    # Further options of the test client, such as `data`.
    options: dict = field(default_factory=dict)


@dataclass
class AccessCase:
    """Who may call one route.

    `route` is the method and the Flask rule. `prepare(company)` creates what the route needs in that company and
    returns a Request that succeeds for each of `roles`. `roles` is None for a route that needs no token.
    `names_record` says that the request names a record of the company, so that any outsider must get 404.
    """

    route: str
    roles: tuple[str, ...] | None
    prepare: Callable[..., Request]
    names_record: bool = True
