from config.settings.environment import env

_DEFAULT_URLS = {
    "csn": "https://www.sismologia.cl",
    "usgs": "https://earthquake.usgs.gov",
    "open_meteo": "https://api.open-meteo.com",
    "cne": "https://api.bencinaenlinea.cl",
    "metro": "https://www.metro.cl",
    "aire_rm": "https://airerm.mma.gob.cl",
    "transporte_informa": "https://www.transporteinforma.cl",
    "red_movilidad": "https://www.red.cl",
    "mop": "https://rest-sit.mop.gob.cl",
    "minsal": "https://midas.minsal.cl",
    "mindicador": "https://mindicador.cl",
    "findic": "https://findic.cl",
    "cinemark": "https://bff.cinemark.cl",
    "cooperativa": "https://www.cooperativa.cl",
    "la_tercera": "https://www.latercera.com",
    "biobio": "https://www.biobiochile.cl",
}

# Base URL by provider key. `CSN_URL`, `OPEN_METEO_URL` and so on override one.
PROVIDER_URLS = {
    key: env.str(f"{key.upper()}_URL", default=url) for key, url in _DEFAULT_URLS.items()
}
PROVIDER_USER_AGENT = env.str(
    "PROVIDER_USER_AGENT", default="Altiro/1.0 (free information app for Chile)"
)

# Only for a paid Open-Meteo plan, together with OPEN_METEO_URL.
OPEN_METEO_API_KEY = env.str("OPEN_METEO_API_KEY", default="")
TRANSPORTE_INFORMA_ZONES = env.list(
    "TRANSPORTE_INFORMA_ZONES",
    default=[
        "zona-centro",
        "zona-norte",
        "zona-sur",
        "zona-nororiente",
        "zona-norponiente",
        "zona-suroriente",
        "zona-surponiente",
    ],
)
# The pause before the request for each cinema's showtimes.
CINEMARK_REQUEST_DELAY_SECONDS = 1
