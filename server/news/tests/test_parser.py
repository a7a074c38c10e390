from datetime import UTC, datetime

import pytest

from news.outlets import OUTLETS
from news.parser import parse_feed
from news.tests.factories import build_feed, build_item
from sources.errors import ParseError


def parse_items(*items, outlet_key="cooperativa"):
    return parse_feed(build_feed(*items), OUTLETS[outlet_key])


def test_title_is_trimmed_plain_text():
    [headline] = parse_items(build_item(" <b>Sol</b> &amp; lluvia<script>alert(1)</script> "))

    assert headline.title == "Sol & lluvia"


@pytest.mark.parametrize("clock", ["09:00:00 -0400", "13:00:00 +0000", "13:00:00 -0000"])
def test_date_is_converted_to_utc(clock):
    [headline] = parse_items(build_item(published_at=f"Tue, 14 Jul 2026 {clock}"))

    assert headline.published_at == datetime(2026, 7, 14, 13, tzinfo=UTC)


def test_headlines_are_sorted_newest_first():
    headlines = parse_items(
        build_item("Antes", "https://cooperativa.cl/1", "Tue, 14 Jul 2026 08:00:00 -0400"),
        build_item("Después", "https://cooperativa.cl/2", "Tue, 14 Jul 2026 09:00:00 -0400"),
    )

    assert [headline.title for headline in headlines] == ["Después", "Antes"]


def test_repeated_link_gives_one_headline():
    assert len(parse_items(build_item(), build_item())) == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"link": "http://www.cooperativa.cl/a"},
        {"link": "https://www.cooperativa.cl.other.test/a"},
        {"link": "https://notcooperativa.cl/a"},
        {"link": "https://other.test\\@www.cooperativa.cl/a"},
        {"link": f"https://www.cooperativa.cl/{'a' * 600}"},
        {"title": " "},
        {"title": "a" * 301},
        {"published_at": "ayer"},
    ],
)
def test_invalid_item_leaves_the_others(fields):
    invalid_item = build_item(**{"link": "https://www.cooperativa.cl/invalid", **fields})

    assert [item.title for item in parse_items(invalid_item, build_item("Válido"))] == ["Válido"]


def test_biobio_keeps_only_its_national_section():
    headlines = parse_items(
        build_item("Fútbol", "https://www.biobiochile.cl/noticias/deportes/a"),
        build_item("País", "https://www.biobiochile.cl/noticias/nacional/b"),
        outlet_key="biobio",
    )

    assert [headline.title for headline in headlines] == ["País"]


def test_valid_feed_without_national_news_is_not_a_failure():
    item = build_item("Fútbol", "https://www.biobiochile.cl/noticias/deportes/a")

    assert parse_items(item, outlet_key="biobio") == []


def test_external_entity_is_not_loaded(tmp_path):
    (tmp_path / "title.txt").write_text("Contenido local")
    doctype = f'<!DOCTYPE rss [<!ENTITY file SYSTEM "file://{tmp_path}/title.txt">]>'
    item = build_item("TITLE").replace("<![CDATA[TITLE]]>", "&file;")

    with pytest.raises(ParseError):
        parse_feed(doctype.encode() + build_feed(item), OUTLETS["cooperativa"])


@pytest.mark.parametrize(
    "body", [b"", b"<html><body/></html>", build_feed(), build_feed(build_item())[:-20]]
)
def test_unusable_body_is_a_failure(body):
    with pytest.raises(ParseError):
        parse_feed(body, OUTLETS["cooperativa"])
