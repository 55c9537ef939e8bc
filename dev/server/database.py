"""Creates and drops the database that DATABASE_URL names."""

import getpass
import os

import psycopg
from psycopg.conninfo import conninfo_to_dict
from psycopg.sql import SQL, Identifier

from ninefold.errors import ConfigurationError

MAINTENANCE_DATABASE = "postgres"
CONNECT_TIMEOUT_SECONDS = 5
CREATE_DATABASE_SQL = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
DROP_DATABASE_SQL = SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
URL_EXAMPLE = "DATABASE_URL=postgresql://ROLE:PASSWORD@localhost:5432/ninefold_dev"


def create_missing_database(database_url: str) -> None:
    database_name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone():
            return
        try:
            connection.execute(CREATE_DATABASE_SQL.format(Identifier(database_name)))
        except psycopg.errors.InsufficientPrivilege:
            role = connection.info.user
            raise ConfigurationError(
                f'the PostgreSQL role "{role}" may not create databases. '
                f'As a superuser, run in psql: ALTER ROLE "{role}" CREATEDB;'
            ) from None


def drop_database(database_url: str) -> None:
    with _connect_to_server(database_url) as connection:
        connection.execute(DROP_DATABASE_SQL.format(Identifier(_get_database_name(database_url))))


def _get_database_name(database_url: str) -> str:
    database_name = conninfo_to_dict(database_url).get("dbname")
    if not database_name:
        raise ConfigurationError(f"DATABASE_URL names no database. Set {URL_EXAMPLE}")
    return str(database_name)


def _connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(
            database_url,
            dbname=MAINTENANCE_DATABASE,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        default_role = os.environ.get("PGUSER") or getpass.getuser()
        role = str(conninfo_to_dict(database_url).get("user", default_role))
        raise ConfigurationError(_describe_connection_error(str(error), role)) from None


def _describe_connection_error(message: str, role: str) -> str:
    """Return the cause and its fix. libpq reports no SQLSTATE for a failed connection."""
    if f'role "{role}" does not exist' in message:
        return (
            f'PostgreSQL has no role "{role}". '
            f"Create it as a superuser: sudo -u postgres createuser --createdb {role}"
        )
    if "authentication failed" in message or "no password supplied" in message:
        return (
            f'the password of the PostgreSQL role "{role}" is wrong or missing. Set {URL_EXAMPLE}'
        )
    if "Is the server running" in message:
        return f"no PostgreSQL server answered. Start it, or set its address: {URL_EXAMPLE}"
    return f"cannot connect to PostgreSQL ({message.splitlines()[0]}). Set {URL_EXAMPLE}"
