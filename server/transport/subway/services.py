from dataclasses import asdict

from django.utils import timezone

from transport.subway.alerts import record_subway_alert
from transport.subway.models import SubwayLine
from transport.subway.parser import ReportedLine


def store_lines(lines: list[ReportedLine]) -> None:
    now = timezone.now()
    SubwayLine.objects.bulk_create(
        [
            SubwayLine(
                name=line.name,
                state=line.state,
                message=line.message,
                stations=[asdict(station) for station in line.stations],
                updated_at=now,
                # Written on insert only, so the first import announces nothing.
                announced_state=line.state,
                announced_on=timezone.localdate(now),
            )
            for line in lines
        ],
        update_conflicts=True,
        unique_fields=["name"],
        update_fields=["state", "message", "stations", "updated_at"],
    )
    record_subway_alert()
