# The public route of each source, by source name.
SOURCE_PATHS = {
    "earthquakes": "/earthquakes",
    "weather": "/weather?commune=13101",
    "fuel": "/fuel-prices?commune=13101",
    "subway": "/subway",
    "restrictions": "/restrictions",
    "traffic": "/traffic-alerts",
    "pharmacies": "/pharmacies?commune=13101",
    "indicators": "/indicators",
    "movies": "/movies?commune=13101",
    "news": "/news",
}
