"""Creates and migrates the development database."""

import argparse
import os

from flask_migrate import upgrade

from dev.app import create_dev_app
from dev.database import create_database, drop_database


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()

    app = create_dev_app()
    if arguments.reset:
        drop_database(os.environ["DATABASE_URL"])
    create_database(os.environ["DATABASE_URL"])
    with app.app_context():
        upgrade()


if __name__ == "__main__":
    main()
