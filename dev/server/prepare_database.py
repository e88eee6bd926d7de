"""Creates the development database if it is missing, and migrates it."""

import sys

import django
import psycopg
from django.core.management import call_command
from django.db import connection
from psycopg import sql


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
    except psycopg.Error as error:
        sys.exit(f"PostgreSQL is unavailable. Start it, or set DATABASE_URL.\n{error}")
    call_command("migrate", verbosity=0)
