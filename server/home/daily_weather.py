"""The daily weather push, at 07:30 in each commune's time zone."""

from collections.abc import Iterator
from datetime import datetime, time, timedelta
from functools import partial

from django.utils import timezone
from django.utils.translation import gettext as _

from assistant.selectors import LeadStory, find_lead_story
from communes.catalog import Commune, get_communes
from notifications.alerts import AlertKind, Audience, Message, record_alert
from weather.forecast import Day
from weather.messages import describe_condition, format_temperature
from weather.selectors import get_current_snapshots

PUSH_TIME = time(7, 30)
# An hour without a scheduler, plus the time that it takes to start again.
MAX_DELAY = timedelta(minutes=65)
LIFETIME = timedelta(hours=4)


def push_daily_weather() -> None:
    """Record today's push for each commune where it is due. Idempotent."""
    now = timezone.now()
    due_codes = [
        commune.code
        for commune in get_communes().values()
        if timedelta() <= now - _get_push_time(commune) <= MAX_DELAY
    ]
    if not due_codes:
        return

    lead_story = find_lead_story()
    for snapshot in get_current_snapshots(due_codes):
        day = snapshot.today
        if day is None or day.min_c is None or day.max_c is None:
            continue
        record_alert(
            kind=AlertKind.DAILY_WEATHER,
            event_key=f"daily-weather:{snapshot.commune.code}:{day.date}",
            dedupe_key=f"daily-weather:{day.date}",
            expires_at=_get_push_time(snapshot.commune) + LIFETIME,
            path="weather",
            audience=Audience(commune_codes=[snapshot.commune.code]),
            render_message=partial(
                _render_message, day=day, low_c=day.min_c, high_c=day.max_c, lead_story=lead_story
            ),
        )


def _get_push_time(commune: Commune) -> datetime:
    today = timezone.localdate(timezone=commune.time_zone)
    return datetime.combine(today, PUSH_TIME, commune.time_zone)


def _render_message(
    commune: Commune, *, day: Day, low_c: float, high_c: float, lead_story: LeadStory | None
) -> Message:
    title = _("Today in %(commune)s: %(low)s to %(high)s") % {
        "commune": commune.name,
        "low": format_temperature(low_c),
        "high": format_temperature(high_c),
    }
    lines = [" · ".join(_describe_day(day))]
    if lead_story:
        lines.append(
            _("In the news: %(title)s (%(outlet)s)")
            % {"title": lead_story.title, "outlet": lead_story.source}
        )
    return Message(title=title, body="\n".join(lines).strip())


def _describe_day(day: Day) -> Iterator[str]:
    if condition := describe_condition(day.weather_code):
        yield condition
    if day.rain_prob is not None:
        yield _("%(percent)s%% chance of rain") % {"percent": day.rain_prob}
