"""Notifies subway disruptions and recoveries."""

from datetime import date, timedelta

from django.utils import timezone
from django.utils.translation import gettext as _

from notifications.alerts import Message
from transport.alerts import record_traffic_alert
from transport.subway.hours import get_service_hours
from transport.subway.models import LineState, SubwayLine

# Stations open and close gradually, which must not read as a disruption.
SERVICE_HOURS_MARGIN = timedelta(minutes=10)


def record_subway_alert() -> None:
    """Record one alert for all the lines whose state changed since it was last announced."""
    now = timezone.now()
    today = timezone.localdate(now)
    hours = get_service_hours(today)
    if not hours.opens_at + SERVICE_HOURS_MARGIN <= now <= hours.closes_at - SERVICE_HOURS_MARGIN:
        return

    lines = list(SubwayLine.objects.exclude(state=LineState.UNKNOWN).order_by("name"))
    changed_lines = [
        line
        for line in lines
        if line.state != line.announced_state
        and (line.state != LineState.NORMAL or _was_disrupted_on(line, today))
    ]
    if changed_lines:
        changes = ",".join(f"{line.name}={line.state}" for line in changed_lines)
        record_traffic_alert(
            event_key=f"subway:{now.isoformat()}:{changes}",
            render_message=lambda: _render_message(changed_lines),
        )

    for line in lines:
        line.announced_state, line.announced_on = line.state, today
    SubwayLine.objects.bulk_update(lines, ["announced_state", "announced_on"])


def _was_disrupted_on(line: SubwayLine, day: date) -> bool:
    """A recovery is news only on the day of the disruption, not on the next morning."""
    return line.announced_state != LineState.UNKNOWN and line.announced_on == day


def _render_message(lines: list[SubwayLine]) -> Message:
    notices = dict.fromkeys(line.message for line in lines if line.message)
    return Message(
        title=_("Santiago Metro"), body=" ".join([*map(_describe_line, lines), *notices])
    )


def _describe_line(line: SubwayLine) -> str:
    templates: dict[str, str] = {
        LineState.NORMAL: _("Line %(number)s is back to normal."),
        LineState.DELAYED: _("Line %(number)s has delays."),
        LineState.PARTIAL: _("Line %(number)s has partial service."),
        LineState.CLOSED: _("Service on Line %(number)s is interrupted."),
    }
    return templates[line.state] % {"number": line.name.removeprefix("L")}
