"""Starts refreshes in the worker, and pauses one halfway through its writes."""

from contextlib import closing, contextmanager

from resilience.tests.faults.waiting import wait_until

OLD_BRAND = "Previous refresh"


def make_providers_due(deployment):
    deployment.run_sql("UPDATE sources_providerstatus SET next_attempt_at = NULL")


def postpone_refreshes(deployment):
    deployment.run_sql("UPDATE sources_providerstatus SET next_attempt_at = now() + '1 hour'")
    wait_until(lambda: count_running_refreshes(deployment) == 0, "no refresh is running")


def count_running_refreshes(deployment):
    # A refresh holds its source's advisory lock outside any transaction.
    [refresh_count] = deployment.run_sql(
        "SELECT count(*) FROM pg_locks WHERE locktype = 'advisory' AND granted"
    )
    return refresh_count


def list_station_brands(deployment):
    return deployment.run_sql("SELECT brand FROM transport_fuelstation")


def mark_stations_as_old(deployment):
    """Tell the stored stations from those of the next refresh, and return their brands."""
    # After this refresh, none is due that could overwrite the mark.
    deployment.call_control("POST", "sources/fuel/refresh")
    return deployment.run_sql(
        "UPDATE transport_fuelstation SET brand = %s RETURNING brand", OLD_BRAND
    )


@contextmanager
def pause_fuel_refresh(deployment):
    """Block a refresh once it has replaced the stations, and before it replaces their medians."""
    blocked_writes = """
        SELECT pid FROM pg_locks WHERE relation = 'transport_fuelmedian'::regclass AND NOT granted
    """
    with closing(deployment.connect_to_database()) as connection:
        connection.execute("LOCK transport_fuelmedian IN EXCLUSIVE MODE")
        deployment.run_sql(
            "UPDATE sources_providerstatus SET next_attempt_at = NULL WHERE key = 'cne'"
        )
        wait_until(lambda: deployment.run_sql(blocked_writes), "the refresh is blocked")
        yield


def wait_for_new_stations(deployment):
    wait_until(lambda: OLD_BRAND not in list_station_brands(deployment), "fuel is refreshed")
    return list_station_brands(deployment)
