from datetime import timedelta

from django.db import OperationalError, connection
from redis import RedisError

from core.redis import build_redis_key, get_redis_client

HEARTBEAT_INTERVAL = timedelta(seconds=5)
HEARTBEAT_LIFETIME = timedelta(seconds=60)


def record_heartbeat() -> None:
    """Record that beat scheduled a task and a worker ran it."""
    get_redis_client().set(build_redis_key("heartbeat"), 1, ex=HEARTBEAT_LIFETIME)


def list_failed_dependencies() -> list[str]:
    failed_names = []
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except OperationalError:
        failed_names.append("database")

    try:
        if not get_redis_client().exists(build_redis_key("heartbeat")):
            failed_names.append("beat")
    except RedisError:
        failed_names.append("redis")
    return failed_names
