from indicators.selectors import get_indicators
from indicators.serializers import IndicatorSerializer
from indicators.source import INDICATORS_SOURCE
from sources.responses import SourceResponse, build_source_response
from sources.serializers import build_response_schema
from sources.tiles import HomeTile

INDICATORS_SCHEMA = build_response_schema(
    "IndicatorsResponse", IndicatorSerializer(many=True, allow_null=True)
)


def build_indicators_response() -> SourceResponse:
    return build_source_response(
        INDICATORS_SOURCE, lambda: IndicatorSerializer(get_indicators(), many=True).data
    )


HOME_TILE = HomeTile(
    name="indicators",
    schema=INDICATORS_SCHEMA,
    tags=(INDICATORS_SOURCE.name,),
    build_response=lambda commune, language: build_indicators_response(),
    build_cache_key=lambda commune, language: "",
)
