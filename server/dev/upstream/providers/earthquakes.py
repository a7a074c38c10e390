"""Stand-ins for CSN's daily catalogue and the USGS query service."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from math import cos, radians, sin
from random import Random
from typing import Any

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.urls import path
from django.utils import timezone, translation
from django.utils.html import format_html

from earthquakes.places import format_place

EVENTS_PER_DAY = 18
PUBLICATION_DELAY = timedelta(minutes=4)
USGS_MIN_MAGNITUDE = 3.8
USGS_DAY_COUNT = 30
KM_PER_DEGREE = 111
BEARINGS = {"N": 0, "NO": 315, "O": 270, "SO": 225, "S": 180}
# Name, latitude, longitude and typical depth in km.
LOCALITIES = [
    ("Putre", -18.196, -69.559, 110),
    ("Pica", -20.489, -69.329, 95),
    ("Ollagüe", -21.224, -68.253, 125),
    ("Calama", -22.456, -68.924, 105),
    ("Socaire", -23.591, -67.890, 190),
    ("Taltal", -25.405, -70.485, 40),
    ("Caldera", -27.068, -70.819, 33),
    ("Huasco", -28.466, -71.219, 36),
    ("Tongoy", -30.254, -71.493, 41),
    ("Los Vilos", -31.912, -71.511, 38),
    ("Quintero", -32.783, -71.530, 28),
    ("Melipilla", -33.689, -71.215, 60),
    ("Pichilemu", -34.387, -72.003, 25),
    ("Constitución", -35.333, -72.412, 30),
    ("Lebu", -37.608, -73.654, 22),
    ("Quellón", -43.117, -73.617, 18),
]


@dataclass(frozen=True, kw_only=True)
class Event:
    id: int
    time: datetime
    magnitude: float = 5.4
    place: str = "38 km al O de Tongoy"
    lat: float = -30.254
    lng: float = -71.889
    depth_km: float = 41


# Events of the control route, by id.
added_events: dict[int, Event] = {}


def generate_event(day: date, index: int) -> Event:
    """Return the same event for the same arguments, so that a restart revises nothing."""
    event_id = day.toordinal() % 9000 * 100 + index
    random = Random(event_id)
    locality, lat, lng, depth_km = random.choice(LOCALITIES)
    direction, bearing = random.choice(list(BEARINGS.items()))
    distance_km = random.randint(8, 70)
    # Only the second event of a day, between 01:20 and 02:40 UTC, reaches the default push minimum.
    magnitude = random.uniform(5, 5.6) if index == 1 else min(2.5 + random.expovariate(1.1), 4.9)
    return Event(
        id=event_id,
        time=datetime.combine(day, time.min, UTC)
        + timedelta(days=(index + random.uniform(0, 0.97)) / EVENTS_PER_DAY),
        magnitude=round(magnitude, 1),
        place=f"{distance_km} km al {direction} de {locality}",
        lat=lat + distance_km * cos(radians(bearing)) / KM_PER_DEGREE,
        lng=lng + distance_km * sin(radians(bearing)) / KM_PER_DEGREE / cos(radians(lat)),
        depth_km=round(depth_km * random.uniform(0.8, 1.2)),
    )


def list_events(day: date) -> list[Event]:
    """Return the published events of a UTC day, newest first."""
    generated_events = (generate_event(day, index) for index in range(EVENTS_PER_DAY))
    events = [
        *(event for event in generated_events if event.time <= timezone.now() - PUBLICATION_DELAY),
        *(event for event in added_events.values() if event.time.date() == day),
    ]
    return sorted(events, key=lambda event: event.time, reverse=True)


def render_csn_row(event: Event) -> str:
    return format_html(
        '<tr class="{row_class}"><td><a href="{link}">{local_time}</a><br>{place}</td>'
        "<td>{utc_time}</td><td>{lat}<br> {lng}</td><td>{depth} km</td>"
        '<td class="magnitud">{magnitude} {magnitude_type}</td></tr>',
        row_class="percibido" if event.magnitude >= 4.5 else "",
        link=f"/sismicidad/informes/{event.time:%Y/%m}/{event.id}.html",
        local_time=f"{timezone.localtime(event.time):%Y-%m-%d %H:%M:%S}",
        place=event.place,
        utc_time=f"{event.time:%Y-%m-%d %H:%M:%S}",
        lat=f"{event.lat:.3f}",
        lng=f"{event.lng:.3f}",
        depth=f"{event.depth_km:.0f}",
        magnitude=f"{event.magnitude:.1f}",
        magnitude_type="Mw" if event.magnitude >= 5 else "Mlv",
    )


def serve_csn_page(request: HttpRequest, year: int, month: int, day: str) -> HttpResponse:
    events = list_events(date.fromisoformat(day))
    if not events:
        return HttpResponse("<Error><Code>AccessDenied</Code></Error>", status=403)

    headings = ["Fecha Local / Lugar", "Fecha UTC", "Latitud / Longitud", "Profundidad", "Magnitud"]
    page = (
        '<!doctype html><html><head><meta charset="utf-8"></head><body>'
        '<table><tr><td><input name="datepicker"></td></table><table class="sismologia detalle">'
        f"<tr>{''.join(f'<th>{heading}</th>' for heading in headings)}</tr>"
        f"{''.join(map(render_csn_row, events))}</table></body></html>"
    )
    return HttpResponse(page, content_type="text/html")


def build_usgs_id(event_id: int) -> str:
    return f"us{event_id:08x}"


def build_usgs_feature(event: Event) -> dict[str, Any]:
    """Return a solution that differs slightly from CSN's, as a second agency's does."""
    usgs_id = build_usgs_id(event.id)
    with translation.override("en"):
        place = format_place(event.place)
    return {
        "type": "Feature",
        "id": usgs_id,
        "properties": {
            "mag": round(event.magnitude - 0.1, 1),
            "magType": "mb",
            "place": f"{place}, Chile",
            "time": int(event.time.timestamp() * 1000) + 1400,
            "url": f"https://earthquake.usgs.gov/earthquakes/eventpage/{usgs_id}",
            "ids": f",{usgs_id},",
            "felt": None,
        },
        "geometry": {
            "type": "Point",
            "coordinates": [event.lng + 0.06, event.lat - 0.04, event.depth_km + 3.2],
        },
    }


def serve_usgs_query(request: HttpRequest) -> JsonResponse:
    today = timezone.now().date()
    features = [
        build_usgs_feature(event)
        for offset in range(USGS_DAY_COUNT)
        for event in list_events(today - timedelta(days=offset))
        if event.magnitude >= USGS_MIN_MAGNITUDE
    ]
    limit = int(request.GET["limit"])
    return JsonResponse({"type": "FeatureCollection", "features": features[:limit]})


urlpatterns = [
    path("csn/sismicidad/catalogo/<int:year>/<int:month>/<day>.html", serve_csn_page),
    path("usgs/fdsnws/event/1/query", serve_usgs_query),
]
