import os
import subprocess
import sys

import pytest
from django.conf import settings

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": "test-only-0123456789-abcdefghijklmnopqrstuvwxyz-0123456789",
    "ALLOWED_HOSTS": "api.altiro.example",
    "DATABASE_URL": "postgres://altiro@127.0.0.1/altiro",
    "REDIS_URL": "redis://127.0.0.1/0",
    "EMAIL_URL": "smtp+tls://127.0.0.1:587",
    "DEFAULT_FROM_EMAIL": "no-reply@altiro.example",
}


def run_deployment_check(environment):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=settings.BASE_DIR,
        env={"PATH": os.environ["PATH"], **environment},
        capture_output=True,
        text=True,
    )


def test_deployment_check_is_clean():
    result = run_deployment_check(PRODUCTION_ENVIRONMENT)

    assert result.stdout.strip() == "System check identified no issues (0 silenced).", result.stderr


@pytest.mark.parametrize("name", PRODUCTION_ENVIRONMENT)
def test_production_refuses_to_start_without_a_required_variable(name):
    environment = {key: value for key, value in PRODUCTION_ENVIRONMENT.items() if key != name}

    assert f"Set the {name} environment variable" in run_deployment_check(environment).stderr
