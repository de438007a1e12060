"""Creates or deletes the database and Redis keys that the environment variables name."""

import os
import shutil
import sys

import psycopg
import redis
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

from dev.stack.certificates import create_certificates

DATABASE_URL = os.environ["DATABASE_URL"]
DATABASE_NAME = str(conninfo_to_dict(DATABASE_URL)["dbname"])


def connect_to_postgresql() -> psycopg.Connection:
    try:
        return psycopg.connect(DATABASE_URL, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        sys.exit(f"Start PostgreSQL or set DATABASE_URL: {str(error).splitlines()[0]}")


def connect_to_redis() -> redis.Redis:
    client = redis.Redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=5)
    try:
        client.ping()
    except redis.RedisError as error:
        sys.exit(f"Start Redis or set REDIS_URL: {error}")
    return client


def create_resources() -> None:
    connect_to_redis()
    create_certificates()
    with connect_to_postgresql() as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [DATABASE_NAME]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(DATABASE_NAME)))


def delete_resources(*directories: str) -> None:
    client = connect_to_redis()
    for key in client.scan_iter(f"{os.environ['REDIS_KEY_PREFIX']}:*"):
        client.delete(key)
    with connect_to_postgresql() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(DATABASE_NAME)))
    for directory in directories:
        shutil.rmtree(directory)


if __name__ == "__main__":
    {"create": create_resources, "delete": delete_resources}[sys.argv[1]](*sys.argv[2:])
