"""Published calendars. `manage.py add_restriction_calendar` adds a year without a release."""

from datetime import date

from transport.restrictions.models import SEASON_END, SEASON_START, RestrictionCalendar

BUNDLED_CALENDARS = {
    2024: RestrictionCalendar(
        year=2024,
        start_date=date(2024, *SEASON_START),
        end_date=date(2024, *SEASON_END),
        catalytic_digits=[[4, 5], [6, 7], [8, 9], [0, 1], [2, 3]],
        non_catalytic_digits=[[8, 9, 0, 1], [2, 3, 4, 5], [6, 7, 8, 9], [0, 1, 2, 3], [4, 5, 6, 7]],
        credit="Ministerio de Transportes, via Mega, El Maule Informa, RedGol",
    ),
    2025: RestrictionCalendar(
        year=2025,
        start_date=date(2025, *SEASON_START),
        end_date=date(2025, *SEASON_END),
        catalytic_digits=[[6, 7], [8, 9], [0, 1], [2, 3], [4, 5]],
        non_catalytic_digits=[[2, 3, 4, 5], [6, 7, 8, 9], [0, 1, 2, 3], [4, 5, 6, 7], [8, 9, 0, 1]],
        credit="Ministerio de Transportes, via Meganoticias, Chilevisión, La Tercera",
    ),
    2026: RestrictionCalendar(
        year=2026,
        start_date=date(2026, *SEASON_START),
        end_date=date(2026, *SEASON_END),
        catalytic_digits=[[8, 9], [0, 1], [2, 3], [4, 5], [6, 7]],
        non_catalytic_digits=[[6, 7, 8, 9], [0, 1, 2, 3], [4, 5, 6, 7], [8, 9, 0, 1], [2, 3, 4, 5]],
        credit="Seremi de Transportes RM, Resolución Exenta 1698/2026",
    ),
}
