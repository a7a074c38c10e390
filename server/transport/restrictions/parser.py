"""Reads pollution episodes from the titles of Aire RM's WordPress posts."""

import re
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any

from core.text import fold_text
from sources.parsing import parse_https_url, parse_json, parse_plain_text, parse_rows, parse_text
from transport.dates import MONTH_PREFIXES, parse_spanish_month
from transport.restrictions.models import EpisodeLevel

DATE_PATTERN = re.compile(
    rf"\b(\d{{1,2}})[o°]? de ({'|'.join(MONTH_PREFIXES)})\w*(?: del? (\d{{4}}))?"
)
# An episode is declared shortly before its date. A post about any other date is a report.
MAX_NOTICE_DAYS = 3


@dataclass(frozen=True)
class DeclaredEpisode:
    date: date
    level: EpisodeLevel
    url: str


def parse_episodes(body: bytes) -> list[DeclaredEpisode]:
    """Return one episode per date. Posts come newest first, and the newest one prevails."""
    episodes = parse_rows(parse_json(body), _parse_post)
    return list({episode.date: episode for episode in reversed(episodes) if episode}.values())


def _parse_post(post: Any) -> DeclaredEpisode | None:
    """Return None for a post that declares no episode."""
    title = fold_text(parse_plain_text(parse_text(post["title"]["rendered"])))
    words = re.findall(r"\w+", re.sub(r"\bpre[ -]emergencia", "preemergencia", title))
    levels = [level for level in EpisodeLevel if level.value in words]
    episode_date = _find_episode_date(title, posted_on=date.fromisoformat(post["date"][:10]))
    if not levels or "ambiental" not in words or episode_date is None:
        return None
    return DeclaredEpisode(episode_date, levels[-1], parse_https_url(post["link"]))


def _find_episode_date(title: str, *, posted_on: date) -> date | None:
    """Return the latest date in `title` that the post can be declaring. The year is optional."""
    mentions = [
        (int(day), parse_spanish_month(month), year)
        for day, month, year in DATE_PATTERN.findall(title)
    ]
    for offset in range(MAX_NOTICE_DAYS, -1, -1):
        candidate = posted_on + timedelta(days=offset)
        for year in ("", str(candidate.year)):
            if (candidate.day, candidate.month, year) in mentions:
                return candidate
    return None
