from dataclasses import dataclass
from datetime import datetime

from django.utils import timezone

from transport.subway.hours import ServiceHours, list_upcoming_service_hours
from transport.subway.models import LineState, Station, StationState, SubwayLine


@dataclass(frozen=True)
class LineStatus:
    line: str
    # `reported_state` during service hours, and CLOSED at night.
    state: str
    reported_state: str
    is_in_service_hours: bool
    message: str
    terminals: list[str]
    affected_stations: list[Station]
    service_hours: list[ServiceHours]
    updated_at: datetime


def get_line_statuses() -> list[LineStatus]:
    now = timezone.now()
    service_hours = list_upcoming_service_hours(now)
    is_in_service_hours = service_hours[0].opens_at <= now

    statuses = []
    for line in SubwayLine.objects.order_by("name"):
        stations = [Station(**fields) for fields in line.stations]
        statuses.append(
            LineStatus(
                line=line.name,
                state=line.state if is_in_service_hours else LineState.CLOSED,
                reported_state=line.state,
                is_in_service_hours=is_in_service_hours,
                message=line.message,
                terminals=[station.name for station in stations[:1] + stations[-1:]],
                affected_stations=[item for item in stations if item.state != StationState.OPEN],
                service_hours=service_hours,
                updated_at=line.updated_at,
            )
        )
    return statuses


def get_station_names_by_line() -> dict[str, list[str]]:
    return {
        line.name: [station["name"] for station in line.stations]
        for line in SubwayLine.objects.order_by("name")
    }
