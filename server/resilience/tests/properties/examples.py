"""How Hypothesis runs the examples of a property."""

import os
from contextlib import contextmanager

from django.db import transaction
from hypothesis import HealthCheck, Phase, settings

EXAMPLE_SETTINGS = settings(
    max_examples=int(os.environ.get("PROPERTY_EXAMPLE_COUNT", "25")),
    derandomize=True,
    deadline=None,
    # Shrinking a failure would repeat the requests and queries for minutes.
    phases=[Phase.generate],
    # `roll_back_changes` isolates the examples that share one test's fixtures.
    suppress_health_check=list(HealthCheck),
)


@contextmanager
def roll_back_changes():
    with transaction.atomic():
        yield
        transaction.set_rollback(True)
