from datetime import date, timedelta

from communes.catalog import Commune
from sources.responses import SourceResponse, build_source_response
from sources.serializers import SourceStateSerializer, build_response_schema
from sources.status import get_source_state
from sources.tiles import HomeTile
from transport.fuel.selectors import get_fuel_estimates
from transport.fuel.serializers import FuelPriceSerializer
from transport.restrictions.selectors import get_restriction_day
from transport.restrictions.serializers import RestrictionSerializer
from transport.source import FUEL_SOURCE, RESTRICTIONS_SOURCE, SUBWAY_SOURCE, TRAFFIC_SOURCE
from transport.subway.selectors import get_line_statuses
from transport.subway.serializers import SubwayLineSerializer
from transport.traffic.selectors import get_traffic_alerts
from transport.traffic.serializers import TrafficAlertSerializer

FUEL_SCHEMA = build_response_schema(
    "FuelPricesResponse", FuelPriceSerializer(many=True, allow_null=True)
)
SUBWAY_SCHEMA = build_response_schema(
    "SubwayResponse", SubwayLineSerializer(many=True, allow_null=True)
)
RESTRICTIONS_SCHEMA = build_response_schema(
    "RestrictionsResponse", RestrictionSerializer(many=True)
)
TRAFFIC_SCHEMA = build_response_schema(
    "TrafficAlertsResponse", TrafficAlertSerializer(many=True, allow_null=True)
)


def build_fuel_response(commune: Commune) -> SourceResponse:
    return build_source_response(
        FUEL_SOURCE, lambda: FuelPriceSerializer(get_fuel_estimates(commune), many=True).data
    )


def build_subway_response() -> SourceResponse:
    return build_source_response(
        SUBWAY_SOURCE, lambda: SubwayLineSerializer(get_line_statuses(), many=True).data
    )


def build_restrictions_response(today: date) -> SourceResponse:
    """`data` is never None: the calendar is local, and `source` describes only the episodes."""
    days = [get_restriction_day(day) for day in (today, today + timedelta(days=1))]
    return {
        "data": RestrictionSerializer(days, many=True).data,
        "source": SourceStateSerializer(get_source_state(RESTRICTIONS_SOURCE)).data,
    }


def build_traffic_response() -> SourceResponse:
    return build_source_response(
        TRAFFIC_SOURCE, lambda: TrafficAlertSerializer(get_traffic_alerts(), many=True).data
    )


HOME_TILE = HomeTile(
    name="subway",
    schema=SUBWAY_SCHEMA,
    tags=(SUBWAY_SOURCE.name,),
    build_response=lambda commune, language: (
        build_subway_response() if commune.is_greater_santiago else None
    ),
    build_cache_key=lambda commune, language: str(commune.is_greater_santiago),
)
