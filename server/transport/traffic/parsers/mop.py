"""Parses the road emergencies of the MOP's ArcGIS service."""

from typing import Any

from django.utils import timezone

from sources.parsing import (
    parse_epoch_milliseconds,
    parse_json,
    parse_plain_text,
    parse_position,
    parse_rows,
    parse_text,
)
from transport.traffic.models import TrafficCategory
from transport.traffic.reports import TrafficReport

CLOSED_ROAD_STATUS = "No Operativo"


def parse_road_emergencies(body: bytes) -> list[TrafficReport]:
    # The service reports an error with HTTP 200 and a body without `features`.
    return parse_rows(parse_json(body, "features"), _parse_feature, allow_empty=True)


def _parse_feature(feature: Any) -> TrafficReport:
    attributes = feature["attributes"]
    geometry = feature.get("geometry") or {}
    status = attributes.get("TRANSITO")
    summary = attributes.get("RESUMEN") or attributes.get("RESUMEN_EMERGENCIA")
    timestamp = attributes.get("FECHA_EMERGENCIA")
    return TrafficReport(
        external_id=str(int(attributes["CORRELATIVO"])),
        category=(
            TrafficCategory.ROAD_CLOSURE
            if status == CLOSED_ROAD_STATUS
            else TrafficCategory.ROAD_DAMAGE
        ),
        place=_join_values(" · ", attributes.get("ROL"), attributes.get("NOMBRE_CAMINO")),
        text=_join_values(". ", summary, attributes.get("RESTRICCION"), status),
        published_on=timezone.localdate(parse_epoch_milliseconds(timestamp)) if timestamp else None,
        position=parse_position(geometry.get("y"), geometry.get("x")),
    )


def _join_values(separator: str, *values: str | None) -> str:
    texts = (parse_plain_text(parse_text(value)).rstrip(".") for value in values)
    return separator.join(text for text in texts if text)
