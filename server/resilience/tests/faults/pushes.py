"""Raises an earthquake alert and follows it to the relay."""

from itertools import count

from resilience.tests.faults.waiting import wait_until

_event_numbers = count(1)


def publish_earthquake(deployment):
    """Add a strong event to CSN's page, have it stored, and return its alert's event key."""
    number = next(_event_numbers)
    # Apart from each other and from the stand-in's own events, so that none merges as a duplicate.
    event = {"magnitude": 7.1, "lat": -45 - number, "lng": -74}
    earthquake = deployment.call_control("PUT", f"earthquakes/{9_000_000 + number}", event)
    return f"earthquake:{earthquake['id']}"


def create_devices(deployment, device_count):
    """Register iPhones with earthquake alerts on. The API would take a request for each."""
    return deployment.run_sql(
        """
        INSERT INTO notifications_device (
            public_id, push_token, platform, commune_code, locale, min_magnitude, last_seen_at,
            is_earthquake_enabled, is_daily_weather_enabled, is_extreme_weather_enabled,
            is_traffic_enabled, is_followed_enabled
        )
        SELECT gen_random_uuid(), gen_random_uuid(), 'ios', '13120', 'es', 7, now(),
            true, false, false, false, false
        FROM generate_series(1, %s)
        RETURNING push_token
        """,
        device_count,
    )


def wait_for_delivery(deployment, event_key):
    """Wait until the server has nothing left to send. Return the collapse ids by push token."""
    pending_batches = """
        SELECT batch.id
        FROM notifications_pendingbatch AS batch
        JOIN notifications_alert AS alert ON alert.id = batch.alert_id
        WHERE alert.event_key = %s
    """
    wait_until(lambda: not deployment.run_sql(pending_batches, event_key), "no batch is pending")
    return deployment.relay.get_collapse_ids(event_key)
