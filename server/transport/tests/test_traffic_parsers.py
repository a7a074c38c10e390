from datetime import date

import pytest

from dev.upstream.providers.traffic import (
    DETOURS_PAGE_TEMPLATE,
    Notice,
    render_card,
    render_detour,
)
from sources.errors import ParseError
from transport.tests.factories import encode_json
from transport.traffic.parsers.mop import parse_road_emergencies
from transport.traffic.parsers.red_movilidad import parse_detours
from transport.traffic.parsers.transporte_informa import parse_cards

TODAY = date(2026, 7, 14)


def parse_markup(markup):
    return parse_cards(encode_json({"success": True, "data": markup}))


def parse_detour_rows(rows):
    return parse_detours(DETOURS_PAGE_TEMPLATE.format(rows=rows).encode(), today=TODAY)


def build_detour_row():
    return render_detour(2, ("210", "210v"), "Macul", "Desvío")


def parse_feature(geometry=None, **attributes):
    feature = {"attributes": {"CORRELATIVO": 1, "RESUMEN": "Aluvión", **attributes}}
    [report] = parse_road_emergencies(
        encode_json({"features": [{**feature, "geometry": geometry}]})
    )
    return report


def test_card_has_no_icon_name_or_label():
    [report] = parse_markup(render_card(Notice("Alameda", "Choque")))

    assert (report.place, report.text, report.published_on) == ("Alameda", "Choque", TODAY)


def test_relative_card_link_is_resolved_and_is_the_id():
    [report] = parse_markup(render_card(Notice("Alameda", "Choque")))

    expected = "https://www.transporteinforma.cl/estado-de-la-movilidad/alameda-choque-2026-07-14/"
    assert report.url == report.external_id == expected


@pytest.mark.parametrize(
    ("category", "expected"), [("Incidentes", "incident"), ("Trabajos", "roadwork")]
)
def test_card_category_ignores_the_description(category, expected):
    [report] = parse_markup(
        render_card(Notice("Alameda", "Trabajos de rescate", category=category))
    )

    assert report.category == expected


def test_card_date_ignores_the_description():
    [report] = parse_markup(render_card(Notice("Alameda", "Hasta el 20 de julio de 2026")))

    assert report.published_on == TODAY


@pytest.mark.parametrize(
    ("valid_text", "garbled_text"),
    [('href="', 'href="http://example.test'), ("14 de julio", "99 de julio"), ("Choque", "")],
)
def test_garbled_card_leaves_the_others(valid_text, garbled_text):
    card = render_card(Notice("Alameda", "Choque"))

    assert len(parse_markup(card.replace(valid_text, garbled_text) + card)) == 1


@pytest.mark.parametrize("markup", ["", "<p>No se encontraron resultados</p>"])
def test_zone_without_cards_has_no_reports(markup):
    assert parse_markup(markup) == []


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"0",
        b'{"success": false, "data": ""}',
        b'{"response": "ok", "data": []}',
        b'{"success": true, "data": "<article>Choque</article>"}',
    ],
)
def test_unrecognised_card_response_is_a_failure(body):
    with pytest.raises(ParseError):
        parse_cards(body)


def test_detour_has_its_routes_start_date_and_id():
    [report] = parse_detour_rows(build_detour_row())

    assert (report.place, report.published_on, report.external_id) == (
        "210, 210v",
        date(2026, 7, 12),
        "desvio-2026-07-12",
    )


@pytest.mark.parametrize(("end_date", "expected_count"), [("13 Jul 2026", 0), ("14 Jul 2026", 1)])
def test_detour_is_listed_through_its_end_date(end_date, expected_count):
    row = build_detour_row().replace("Hasta nuevo aviso", end_date)

    assert len(parse_detour_rows(row)) == expected_count


def test_garbled_detour_leaves_the_others():
    assert len(parse_detour_rows("<tr><td>?</td><td>?</td></tr>" + build_detour_row())) == 1


def test_empty_detour_table_has_no_reports():
    assert parse_detour_rows("") == []


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"<html><table><tr><th>Tarifa</th></tr></table></html>",
        b"<html><table><tr><th>Fecha</th></tr>",
    ],
)
def test_unrecognised_or_truncated_detour_page_is_a_failure(body):
    with pytest.raises(ParseError):
        parse_detours(body, today=TODAY)


def test_road_geometry_is_longitude_first():
    assert parse_feature(geometry={"x": -70.3, "y": -33.4}).position == (-33.4, -70.3)


def test_road_emergency_tolerates_null_values():
    report = parse_feature(ROL=None, TRANSITO=None, RESTRICCION=None, FECHA_EMERGENCIA=None)

    assert (report.text, report.published_on, report.position) == ("Aluvión", None, None)


def test_road_summary_may_be_in_the_alternative_field():
    assert parse_feature(RESUMEN=None, RESUMEN_EMERGENCIA="Nieve").text == "Nieve"


@pytest.mark.parametrize(
    ("status", "expected"),
    [("No Operativo", "road_closure"), ("Parcialmente Operativo", "road_damage")],
)
def test_only_an_impassable_road_is_a_closure(status, expected):
    assert parse_feature(TRANSITO=status).category == expected


def test_empty_feature_list_has_no_reports():
    assert parse_road_emergencies(b'{"features": []}') == []


@pytest.mark.parametrize("body", [b"", b'{"error": {"code": 400}}'])
def test_road_service_error_is_a_failure(body):
    with pytest.raises(ParseError):
        parse_road_emergencies(body)
