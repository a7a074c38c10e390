import re
from datetime import date, time
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from core.response_cache import invalidate_tag
from transport.restrictions.models import SEASON_END, SEASON_START, RestrictionCalendar
from transport.restrictions.source import RESTRICTIONS_SOURCE

WEEKDAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday")
SUPPORTED_YEARS = range(2000, 2100)


class Command(BaseCommand):
    help = "Add or replace one year of Santiago's driving restriction calendar."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("year", type=int)
        parser.add_argument(
            "--catalytic", required=True, help='Monday to Friday, such as "8-9,0-1,2-3,4-5,6-7"'
        )
        parser.add_argument("--non-catalytic", required=True, help="same format as --catalytic")
        parser.add_argument("--credit", required=True, help="the resolution; users see it")
        parser.add_argument("--start-date", type=date.fromisoformat, help="default: 1 May")
        parser.add_argument("--end-date", type=date.fromisoformat, help="default: 31 August")
        parser.add_argument("--start-time", type=time.fromisoformat, help="default: 07:30")
        parser.add_argument("--end-time", type=time.fromisoformat, help="default: 21:00")
        parser.add_argument(
            "--holiday",
            type=date.fromisoformat,
            action="append",
            help="a newly decreed holiday, in addition to the regular ones; repeatable",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        calendar = _build_calendar(options)
        _validate_period(calendar)
        calendar.save()
        invalidate_tag(RESTRICTIONS_SOURCE.name)

        self.stdout.write(
            f"Saved {calendar.start_date} to {calendar.end_date}, "
            f"{calendar.start_time:%H:%M} to {calendar.end_time:%H:%M}"
        )
        for index, weekday_name in enumerate(WEEKDAY_NAMES):
            self.stdout.write(
                f"{weekday_name:<10} catalytic {calendar.catalytic_digits[index]}"
                f"  non-catalytic {calendar.non_catalytic_digits[index]}"
            )


def _build_calendar(options: dict[str, Any]) -> RestrictionCalendar:
    year = options["year"]
    if year not in SUPPORTED_YEARS:
        raise CommandError(f"year={year} must be between 2000 and 2099")
    return RestrictionCalendar(
        year=year,
        start_date=options["start_date"] or date(year, *SEASON_START),
        end_date=options["end_date"] or date(year, *SEASON_END),
        catalytic_digits=_parse_week(options["catalytic"], option_name="--catalytic"),
        non_catalytic_digits=_parse_week(options["non_catalytic"], option_name="--non-catalytic"),
        extra_holidays=[holiday.isoformat() for holiday in options["holiday"] or []],
        credit=options["credit"].strip(),
        **{name: options[name] for name in ("start_time", "end_time") if options[name]},
    )


def _parse_week(text: str, *, option_name: str) -> list[list[int]]:
    """Parse five comma-separated days. Within a day, any separator between digits is accepted."""
    week = [[int(digit) for digit in re.findall("[0-9]", day)] for day in text.split(",")]
    if len(week) != len(WEEKDAY_NAMES):
        raise CommandError(f"{option_name}={text!r} must have 5 comma-separated days")
    if any(not digits or len(set(digits)) != len(digits) for digits in week):
        raise CommandError(f"{option_name}={text!r} has an empty day or a digit repeated in a day")
    # A rotation restricts every plate equally often, so this catches a mistyped digit.
    counts = {sum(digit in digits for digits in week) for digit in range(10)}
    if len(counts) > 1:
        raise CommandError(f"{option_name}={text!r} must list each digit 0-9 equally often")
    return week


def _validate_period(calendar: RestrictionCalendar) -> None:
    holidays = map(date.fromisoformat, calendar.extra_holidays)
    for day in (calendar.start_date, calendar.end_date, *holidays):
        if day.year != calendar.year:
            raise CommandError(f"date {day} is not in year={calendar.year}")
    if calendar.start_date > calendar.end_date:
        raise CommandError(f"--start-date {calendar.start_date} is after {calendar.end_date}")
    if calendar.start_time >= calendar.end_time:
        raise CommandError(f"--start-time {calendar.start_time} is not before {calendar.end_time}")
