from enum import StrEnum


class Topic(StrEnum):
    EARTHQUAKE = "earthquake"
    WEATHER = "weather"
    FUEL = "fuel"
    SUBWAY = "subway"
    RESTRICTION = "restriction"
    TRAFFIC = "traffic"
    PHARMACY = "pharmacy"
    MOVIES = "movies"
    INDICATORS = "indicators"
    NEWS = "news"
    EMERGENCY = "emergency"
    UNSUPPORTED = "unsupported"
