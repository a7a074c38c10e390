from datetime import timedelta
from zoneinfo import ZoneInfo

from django.conf import settings
from django.utils import timezone
from django.utils.text import capfirst
from django.utils.translation import gettext as _

from assistant.answers.base import Citation, Question, Section, cite_source
from assistant.answers.wording import describe_day, join_items
from assistant.understanding.entities import find_plate_digit
from core.formatting import format_time
from sources.status import get_source_state
from transport.restrictions.models import Episode, EpisodeLevel
from transport.restrictions.selectors import RestrictionDay, RestrictionState, get_restriction_day
from transport.source import RESTRICTIONS_SOURCE

CALENDAR_URL = "https://www.mtt.gob.cl/"
NON_CATALYTIC_WORDS = (
    r"no catalitic\w+|sin (sello|convertidor|catalitico)|non catalytic|no green seal"
)
EPISODE_WORDS = r"(?:pre ?)?emergen\w+|ambiental|episod\w+|smog|esmog|contaminacion|pollution"
NEXT_DAY_WORDS = "cuando|que dias?|when|(which|what) days?"
METROPOLITAN_REGION_CODE = "13"
SEARCHED_DAY_COUNT = 14


def answer_restriction(question: Question) -> Section:
    if question.is_commune_named and question.commune.region_code != METROPOLITAN_REGION_CODE:
        return Section([_("I only have the driving restriction of Santiago.")])

    digit = find_plate_digit(question.text)
    is_non_catalytic = question.has_words(NON_CATALYTIC_WORDS)
    restriction = _select_day(question, digit)
    day = describe_day(restriction.date, timezone.localdate())
    if not restriction.is_active:
        sentences = [_describe_inactive_day(restriction, day)]
    elif is_non_catalytic:
        sentences = [_describe_non_catalytic_rule(restriction, day)]
    else:
        sentences = _describe_catalytic_rule(restriction, day, digit)

    state = get_source_state(RESTRICTIONS_SOURCE)
    is_about_episode = question.has_words(EPISODE_WORDS)
    if restriction.episode:
        sentences.insert(
            0 if is_about_episode else len(sentences), _describe_episode(restriction.episode)
        )
    elif not state.is_available and restriction.state != RestrictionState.OUT_OF_SEASON:
        sentences.append(_("The source of pollution episodes is unavailable; one can add digits."))
    elif is_about_episode:
        sentences.insert(0, _("I know of no pollution episode %(day)s.") % {"day": day})
    calendar = Citation(
        name=_("Ministry of Transport calendar"),
        url=CALENDAR_URL,
        is_available=True,
        fetched_at=None,
    )
    return Section(sentences, [calendar, *cite_source(state)])


def _select_day(question: Question, digit: int | None) -> RestrictionDay:
    """Return the day that `question` names, the next restricted day of `digit`, or today."""
    if days := question.find_days():
        return get_restriction_day(days[0])
    today = timezone.localdate()
    if digit is not None and question.has_words(NEXT_DAY_WORDS):
        for offset in range(SEARCHED_DAY_COUNT):
            restriction = get_restriction_day(today + timedelta(days=offset))
            if digit in restriction.digits:
                return restriction
    return get_restriction_day(today)


def _describe_episode(episode: Episode) -> str:
    templates: dict[str, str] = {
        EpisodeLevel.ALERT: _("An environmental alert was declared; it adds no digits: %(url)s"),
        EpisodeLevel.PRE_EMERGENCY: _(
            "An environmental pre-emergency was declared, so more digits may apply: %(url)s"
        ),
        EpisodeLevel.EMERGENCY: _(
            "An environmental emergency was declared, so more digits may apply: %(url)s"
        ),
    }
    return templates[episode.level] % {"url": episode.url}


def _describe_inactive_day(restriction: RestrictionDay, day: str) -> str:
    if restriction.state == RestrictionState.NOT_PUBLISHED:
        return _("I do not have this year's driving restriction calendar yet.")
    if restriction.state == RestrictionState.OUT_OF_SEASON:
        template = _("There is no driving restriction in Santiago %(day)s: it is out of season.")
    else:
        template = _("There is no scheduled driving restriction in Santiago %(day)s.")
    return template % {"day": day}


def _describe_catalytic_rule(restriction: RestrictionDay, day: str, digit: int | None) -> list[str]:
    values = {**_get_values(restriction, day), "digits": join_items(restriction.digits)}
    if digit is None:
        rule = _("Plates ending in %(digits)s are restricted in Santiago %(day)s, %(hours)s.")
    elif digit in restriction.digits:
        rule = _("%(day)s %(digit)s is restricted in Santiago: %(digits)s cannot drive %(hours)s.")
    else:
        rule = _("%(day)s %(digit)s is not restricted: in Santiago it is %(digits)s, %(hours)s.")
    scope = _(
        "This applies to green-seal cars registered before September 2011; cars without a green "
        "seal have stricter rules."
    )
    return [capfirst(rule % {**values, "digit": digit}), scope]


def _describe_non_catalytic_rule(restriction: RestrictionDay, day: str) -> str:
    return _(
        "Without a green seal, plates ending in %(digits)s are restricted in Santiago %(day)s, "
        "%(hours)s, and every plate is restricted inside the Américo Vespucio ring."
    ) % {**_get_values(restriction, day), "digits": join_items(restriction.non_catalytic_digits)}


def _get_values(restriction: RestrictionDay, day: str) -> dict[str, str]:
    start, end = (
        format_time(instant, ZoneInfo(settings.TIME_ZONE))
        for instant in (restriction.starts_at, restriction.ends_at)
        if instant
    )
    return {"day": day, "hours": _("from %(start)s to %(end)s") % {"start": start, "end": end}}
