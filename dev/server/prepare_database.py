"""Creates the development database if it is missing, and migrates it."""

import sys

import django
import psycopg
from django.core.exceptions import ImproperlyConfigured
from django.core.management import call_command
from django.db import DatabaseError, connection
from psycopg import sql

SETUP_INSTRUCTIONS = """\
- If PostgreSQL is not running, start it.
- If it has no role for your user, create one that may create databases:
    sudo -u postgres createuser --createdb "$USER"
- If it needs a password or runs in a container, name a role that may create databases:
    DATABASE_URL=postgres://ROLE:PASSWORD@localhost:5432/lanewise_dev npm run dev"""


def create_missing_database() -> None:
    parameters = connection.get_connection_params()
    name = parameters["dbname"]
    with psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True) as maintenance:
        if not maintenance.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


if __name__ == "__main__":
    django.setup()
    try:
        create_missing_database()
        call_command("migrate", verbosity=0)
    except (psycopg.Error, DatabaseError, ImproperlyConfigured) as error:
        sys.exit(f"The PostgreSQL database is unavailable: {error}\n\n{SETUP_INSTRUCTIONS}\n")
