from assistant import responses as assistant
from earthquakes import responses as earthquakes
from indicators import responses as indicators
from movies import responses as movies
from news import responses as news
from transport import responses as transport
from weather import responses as weather

HOME_TILES = [
    earthquakes.HOME_TILE,
    weather.HOME_TILE,
    transport.HOME_TILE,
    indicators.HOME_TILE,
    movies.HOME_TILE,
    news.HOME_TILE,
    assistant.HOME_TILE,
]
