from communes.catalog import Commune
from core.geo import Position
from pharmacies.selectors import get_pharmacies
from pharmacies.serializers import PharmacySerializer
from pharmacies.source import PHARMACIES_SOURCE
from sources.responses import SourceResponse, build_source_response
from sources.serializers import build_response_schema

PHARMACIES_SCHEMA = build_response_schema(
    "PharmaciesResponse", PharmacySerializer(many=True, allow_null=True)
)


def build_pharmacies_response(commune: Commune, position: Position | None) -> SourceResponse:
    return build_source_response(
        PHARMACIES_SOURCE,
        lambda: PharmacySerializer(get_pharmacies(commune, position), many=True).data,
    )
