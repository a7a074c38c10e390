from transport.fuel.source import FUEL_SOURCE
from transport.restrictions.source import RESTRICTIONS_SOURCE
from transport.subway.source import SUBWAY_SOURCE
from transport.traffic.source import TRAFFIC_SOURCE

__all__ = ["FUEL_SOURCE", "RESTRICTIONS_SOURCE", "SUBWAY_SOURCE", "TRAFFIC_SOURCE"]
