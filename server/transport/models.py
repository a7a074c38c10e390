from transport.fuel.models import FuelMedian, FuelStation
from transport.restrictions.models import Episode, RestrictionCalendar
from transport.subway.models import SubwayLine
from transport.traffic.models import TrafficAlert

__all__ = [
    "Episode",
    "FuelMedian",
    "FuelStation",
    "RestrictionCalendar",
    "SubwayLine",
    "TrafficAlert",
]
