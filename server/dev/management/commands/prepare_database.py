import shutil
from typing import Any

import psycopg
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection
from psycopg import sql
from redis import RedisError

from core.redis import delete_redis_keys


class Command(BaseCommand):
    help = "Check PostgreSQL and Redis, then create and migrate this stack's database."
    requires_system_checks = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Delete the stack's data first.")

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        try:
            delete_redis_keys()
        except RedisError as error:
            raise CommandError(
                "Redis is unreachable: start it, or set REDIS_URL=redis://HOST:PORT/0."
            ) from error

        try:
            create_database(should_reset=reset)
        except psycopg.Error as error:
            raise CommandError(
                f"PostgreSQL refused ({str(error).splitlines()[0]}): start it, or set DATABASE_URL="
                "postgres://USER:PASSWORD@HOST:PORT/altiro with a role that can create databases."
            ) from error

        if reset:
            shutil.rmtree(settings.DEV_DATA_DIRECTORY, ignore_errors=True)
        call_command("migrate", verbosity=0)


def create_database(*, should_reset: bool) -> None:
    name = connection.settings_dict["NAME"]
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    with psycopg.connect(**parameters, autocommit=True, connect_timeout=5) as server:
        if should_reset:
            server.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
            )
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
