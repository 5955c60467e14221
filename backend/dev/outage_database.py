"""Controls the database of frontend/test/e2e/outage.spec.ts, and prints its address."""

import argparse
from collections.abc import Callable
from functools import partial

from dev.database import create_database, drop_database, set_connections_allowed
from dev.environment import get_test_database_url
from waychime.config import parse_database_url

_COMMANDS: dict[str, Callable[[str], None]] = {
    "create": create_database,
    "drop": drop_database,
    "block": partial(set_connections_allowed, is_allowed=False),
    "unblock": partial(set_connections_allowed, is_allowed=True),
}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("commands", nargs="+", choices=_COMMANDS)
    command_names = parser.parse_args().commands

    url = parse_database_url(get_test_database_url())
    database_url = url.set(database=f"{url.database}_outage").render_as_string(hide_password=False)
    for name in command_names:
        _COMMANDS[name](database_url)
    print(database_url)


if __name__ == "__main__":
    main()
