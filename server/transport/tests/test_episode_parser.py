from datetime import date

import pytest

from sources.errors import ParseError
from transport.restrictions.parser import parse_episodes
from transport.tests.factories import encode_json


def build_post(title, posted_on="2026-07-05", link="https://airerm.mma.gob.cl/123-2/"):
    return {"date": f"{posted_on}T20:00:00", "link": link, "title": {"rendered": title}}


def parse_posts(*posts):
    return parse_episodes(encode_json(posts))


@pytest.mark.parametrize(
    "title",
    [
        "Decretan alerta ambiental para el lunes 6 de julio",
        "Este lunes 06 de julio habrá Alerta Ambiental",
        "ALERTA AMBIENTAL para el lunes festivo 6 de julio de 2026",
        "<em>Alerta</em> ambiental &#8211; lunes 6&nbsp;de julio",
        "Alerta ambiental del 5 de julio se extiende al 6 de julio",
    ],
)
def test_date_is_read_from_any_wording(title):
    [episode] = parse_posts(build_post(title))

    assert (episode.date, episode.level) == (date(2026, 7, 6), "alerta")


@pytest.mark.parametrize(
    ("words", "expected"),
    [
        ("Preemergencia", "preemergencia"),
        ("Pre-emergencia", "preemergencia"),
        ("Emergencia", "emergencia"),
        ("Alerta sube a preemergencia", "preemergencia"),
    ],
)
def test_level_is_matched_as_a_whole_word(words, expected):
    [episode] = parse_posts(build_post(f"{words} ambiental el 6 de julio"))

    assert episode.level == expected


@pytest.mark.parametrize(
    "title",
    [
        "Feria de educación ambiental este 6 de julio",
        "Alerta por heladas este 6 de julio",
        "Qué hacer en una alerta ambiental",
        "Balance de la preemergencia ambiental del 17 de junio",
        "La alerta ambiental del 6 de julio de 2025",
    ],
)
def test_other_post_declares_no_episode(title):
    assert parse_posts(build_post(title)) == []


def test_missing_year_follows_the_date_of_the_post():
    [episode] = parse_posts(build_post("Alerta ambiental el 1° de enero", posted_on="2026-12-31"))

    assert episode.date == date(2027, 1, 1)


def test_newest_post_prevails_for_one_date():
    [episode] = parse_posts(
        build_post("Preemergencia ambiental el 6 de julio"),
        build_post("Alerta ambiental el 6 de julio"),
    )

    assert episode.level == "preemergencia"


def test_garbled_post_leaves_the_others():
    assert len(parse_posts({"title": None}, build_post("Alerta ambiental el 6 de julio"))) == 1


def test_post_without_an_https_link_is_skipped():
    post = build_post("Alerta ambiental el 6 de julio", link="javascript:void(0)")

    assert parse_posts(post, build_post("Cuenta pública")) == []


@pytest.mark.parametrize("body", [b"", b"[]", b"<html></html>", b'{"code": "rest_no_route"}'])
def test_unusable_body_is_a_failure(body):
    with pytest.raises(ParseError):
        parse_episodes(body)
