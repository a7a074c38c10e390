"""Stand-ins for the three RSS feeds. Every headline is fictional."""

from datetime import UTC, datetime, timedelta, tzinfo
from email.utils import format_datetime

from django.http import HttpRequest, HttpResponse
from django.urls import path
from django.utils import timezone
from django.utils.text import slugify

# Each story is published once a day, this long after the one above it.
STORY_INTERVAL = timedelta(minutes=85)
OUTLET_DELAY = timedelta(minutes=11)
STORIES = [
    {"biobio": "Reabren el paso Los Libertadores tras dos días de nevadas"},
    {
        "cooperativa": "Senado aprobó la ley de protección de glaciares y la despachó a la Cámara",
        "la_tercera": "Ley de glaciares: Senado aprueba el proyecto tras seis horas de debate",
    },
    {"la_tercera": "Astrónomos detectan desde Atacama un planeta con vapor de agua"},
    {"cooperativa": "Bibliotecas públicas extenderán su horario hasta las 21:00"},
    {
        "biobio": "Embalses de la zona central alcanzan su mejor nivel en diez años",
        "cooperativa": "Embalses de la zona central llegaron al 78% de su capacidad",
    },
    {
        "la_tercera": "Tren entre Santiago y Valparaíso: presentan el trazado definitivo",
        "biobio": "Así será el trazado del tren que unirá Santiago y Valparaíso en 90 minutos",
        "cooperativa": "Tren Santiago-Valparaíso ya tiene trazado y tendrá seis estaciones",
    },
    {"biobio": "Concepción suma 40 buses eléctricos a sus recorridos nocturnos"},
    {"la_tercera": "Campaña de vacunación contra la influenza supera el 80% de cobertura"},
    {"cooperativa": "Exportaciones de cerezas marcaron un récord esta temporada"},
    {"biobio": "Avistan una ballena azul con su cría frente a Chiloé"},
    {
        "cooperativa": "Hospital de La Serena inauguró su centro oncológico",
        "biobio": "Centro oncológico del Hospital de La Serena atenderá a 3.000 pacientes al año",
    },
    {"la_tercera": "Postulaciones al subsidio de arriendo abren la próxima semana"},
    {"cooperativa": "Conaf reabrirá los senderos del Parque Nacional Conguillío"},
    {"biobio": "Estudiantes de Temuco ganan un torneo latinoamericano de robótica"},
    {"la_tercera": "Planta desaladora de Coquimbo inicia sus pruebas de operación"},
    {"cooperativa": "Valdivia declaró humedal urbano a 120 hectáreas junto al río Cruces"},
]


def build_items(outlet_key: str, base_url: str, zone: tzinfo) -> list[str]:
    now = timezone.localtime()
    items = []
    for index, titles in enumerate(STORIES):
        if outlet_key not in titles:
            continue
        delay = index * STORY_INTERVAL + list(titles).index(outlet_key) * OUTLET_DELAY
        published_at = now.replace(hour=0, minute=7, second=0, microsecond=0) + delay
        if published_at > now:
            published_at -= timedelta(days=1)
        items.append(build_item(titles[outlet_key], base_url, published_at.astimezone(zone)))
    return items


def build_item(title: str, base_url: str, published_at: datetime) -> str:
    return (
        f"<item><title><![CDATA[{title} ]]></title>"
        f"<link>{base_url}{published_at:%Y/%m/%d}/{slugify(title)}</link>"
        f"<pubDate>{format_datetime(published_at)}</pubDate>"
        "<description><![CDATA[<p>Noticia ficticia.</p>]]></description></item>"
    )


def build_feed(items: list[str], content_type: str = "application/rss+xml") -> HttpResponse:
    return HttpResponse(
        '<?xml version="1.0" encoding="UTF-8"?>'
        f'<rss version="2.0"><channel><title>Noticias</title>{"".join(items)}</channel></rss>',
        content_type=content_type,
    )


def serve_cooperativa(request: HttpRequest) -> HttpResponse:
    base_url = "https://www.cooperativa.cl/noticias/pais/"
    return build_feed(build_items("cooperativa", base_url, timezone.get_default_timezone()))


def serve_la_tercera(request: HttpRequest) -> HttpResponse:
    return build_feed(build_items("la_tercera", "https://www.latercera.com/nacional/", UTC))


def serve_biobio(request: HttpRequest) -> HttpResponse:
    base_url = "https://www.biobiochile.cl/noticias/"
    sports_item = build_item(
        "La final se jugará sin público", f"{base_url}deportes/", timezone.now()
    )
    items = [sports_item, *build_items("biobio", f"{base_url}nacional/", UTC)]
    return build_feed(items, content_type="application/octet-stream")


urlpatterns = [
    path("cooperativa/noticias/site/tax/port/all/rss_3___1.xml", serve_cooperativa),
    path("la_tercera/arc/outboundfeeds/rss/category/nacional/", serve_la_tercera),
    path("biobio/static/feed-rss", serve_biobio),
]
