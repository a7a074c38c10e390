from calendar import SATURDAY
from dataclasses import dataclass, field, replace
from datetime import date, datetime
from enum import StrEnum

from transport.dates import build_santiago_time, is_public_holiday
from transport.restrictions.calendars import BUNDLED_CALENDARS
from transport.restrictions.models import SEASON_END, SEASON_START, Episode, RestrictionCalendar


class RestrictionState(StrEnum):
    RESTRICTED = "restricted"
    UNRESTRICTED = "unrestricted"
    OUT_OF_SEASON = "out_of_season"
    NOT_PUBLISHED = "not_published"


@dataclass(frozen=True)
class RestrictionDay:
    date: date
    # The permanent calendar's state. An episode can restrict digits in any state.
    state: RestrictionState
    is_holiday: bool
    episode: Episode | None
    credit: str
    digits: list[int] = field(default_factory=list)
    # Outside the Américo Vespucio ring. Inside it, every digit is restricted.
    non_catalytic_digits: list[int] = field(default_factory=list)
    starts_at: datetime | None = None
    ends_at: datetime | None = None

    @property
    def is_active(self) -> bool:
        return self.state == RestrictionState.RESTRICTED


def get_restriction_day(day: date) -> RestrictionDay:
    calendar = _find_calendar(day.year)
    is_holiday = is_public_holiday(day) or (
        calendar is not None and day.isoformat() in calendar.extra_holidays
    )
    restriction = RestrictionDay(
        date=day,
        state=_get_state(day, calendar, is_holiday=is_holiday),
        is_holiday=is_holiday,
        episode=Episode.objects.filter(date=day).first(),
        credit=calendar.credit if calendar else "",
    )
    if calendar is None or not restriction.is_active:
        return restriction
    return replace(
        restriction,
        digits=calendar.catalytic_digits[day.weekday()],
        non_catalytic_digits=calendar.non_catalytic_digits[day.weekday()],
        starts_at=build_santiago_time(day, calendar.start_time),
        ends_at=build_santiago_time(day, calendar.end_time),
    )


def _find_calendar(year: int) -> RestrictionCalendar | None:
    return RestrictionCalendar.objects.filter(year=year).first() or BUNDLED_CALENDARS.get(year)


def _get_state(
    day: date, calendar: RestrictionCalendar | None, *, is_holiday: bool
) -> RestrictionState:
    if calendar is None:
        is_in_season = SEASON_START <= (day.month, day.day) <= SEASON_END
        return RestrictionState.NOT_PUBLISHED if is_in_season else RestrictionState.OUT_OF_SEASON
    if not calendar.start_date <= day <= calendar.end_date:
        return RestrictionState.OUT_OF_SEASON
    if is_holiday or day.weekday() >= SATURDAY:
        return RestrictionState.UNRESTRICTED
    return RestrictionState.RESTRICTED
