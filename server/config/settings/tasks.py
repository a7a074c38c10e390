from config.settings.environment import REDIS_KEY_PREFIX, REDIS_URL

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": REDIS_KEY_PREFIX,
    "socket_connect_timeout": 1,
    # Longer than a worker's blocking read of 1 s.
    "socket_timeout": 2,
    # Applies to publishing. Workers and beat reconnect without limit, as set below.
    "max_retries": 0,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# Periodic tasks pick up work that was never enqueued, so a request does not wait for the broker.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_DEFAULT_QUEUE = "default"
# Push tasks name their queue when they are enqueued, since it depends on the alert's kind.
CELERY_TASK_ROUTES = {
    "sources.tasks.*": {"queue": "sources"},
    "assistant.tasks.reply_to_mention": {"queue": "assistant"},
}
CELERY_TASK_IGNORE_RESULT = True
CELERY_TIMEZONE = "America/Santiago"
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
# Every periodic task is idempotent and reads its state from PostgreSQL: beat needs no file.
CELERY_BEAT_SCHEDULER = "celery.beat:Scheduler"
