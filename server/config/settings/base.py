from config.settings.environment import env

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "core",
    "communes",
    "sources",
    "photos",
    "accounts",
    "realtime",
    "notifications",
    "earthquakes",
    "weather",
    "transport",
    "pharmacies",
    "indicators",
    "movies",
    "news",
    "community",
    "moderation",
    "assistant",
    "home",
]
MIDDLEWARE = ["django.middleware.security.SecurityMiddleware"]
ROOT_URLCONF = "config.urls"

DATABASES = {"default": env.db_url("DATABASE_URL")}
if pool_size := env.int("DATABASE_POOL_SIZE", default=0):
    DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
    DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
        "min_size": 1,
        "max_size": pool_size,
        "max_idle": 30,
    }
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Error details are in English. Text for users is rendered under `translation.override`.
LANGUAGE_CODE = "en"
DEFAULT_USER_LANGUAGE = "es"
LANGUAGES = [("es", "Español"), ("en", "English")]
TIME_ZONE = "America/Santiago"

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "json": {
            "()": "pythonjsonlogger.json.JsonFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    # Django logs each 4xx response with its path, which can hold a device id.
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}
