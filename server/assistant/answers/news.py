import re

from django.utils.translation import gettext as _

from assistant.answers.base import Question, Section, build_section
from assistant.answers.wording import shorten_quote
from assistant.understanding.subjects import has_subject, select_matches
from news.selectors import get_latest_stories
from news.source import NEWS_SOURCE
from sources.status import get_source_state

SUBJECT_PATTERN = re.compile(r"\b(?:sobre|acerca de|noticias? (?:de|del|en)|about) (.+)")
QUOTED_STORY_COUNT = 3


def answer_news(question: Question) -> Section:
    state = get_source_state(NEWS_SOURCE)
    stories = get_latest_stories()
    if not stories:
        return build_section([], state)

    match = SUBJECT_PATTERN.search(question.text)
    subject = match[1] if match and has_subject(match[1]) else ""
    if question.is_commune_named:
        subject += f" {question.commune.name}"
    matches = select_matches(subject, stories, lambda story: story.lead.title)
    headlines = "; ".join(
        f"“{shorten_quote(story.lead.title)}” ({story.lead.source})"
        for story in (matches or stories)[:QUOTED_STORY_COUNT]
    )
    template = (
        _("Related headlines, in Spanish: %(headlines)s.")
        if matches
        else _("Top headlines, in Spanish: %(headlines)s.")
    )
    no_match = (
        _("No recent headline mentions that.") if has_subject(subject) and not matches else None
    )
    return build_section([no_match, template % {"headlines": headlines}], state)
