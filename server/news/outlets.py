from dataclasses import dataclass
from datetime import timedelta


@dataclass(frozen=True, kw_only=True)
class Outlet:
    # Also the provider key.
    key: str
    name: str
    domain: str
    feed_path: str
    interval: timedelta = timedelta(minutes=15)
    # For a feed of every section: the part of a link that marks national news.
    section_path: str = ""


OUTLETS = {
    outlet.key: outlet
    for outlet in [
        Outlet(
            key="cooperativa",
            name="Cooperativa",
            domain="cooperativa.cl",
            feed_path="/noticias/site/tax/port/all/rss_3___1.xml",
            # The feed's `ttl`.
            interval=timedelta(minutes=60),
        ),
        Outlet(
            key="la_tercera",
            name="La Tercera",
            domain="latercera.com",
            feed_path="/arc/outboundfeeds/rss/category/nacional/?outputType=xml",
        ),
        Outlet(
            key="biobio",
            name="BioBioChile",
            domain="biobiochile.cl",
            feed_path="/static/feed-rss",
            section_path="/noticias/nacional/",
        ),
    ]
}
