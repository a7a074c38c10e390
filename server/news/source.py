from functools import partial

from news.outlets import OUTLETS, Outlet
from news.parser import Headline, parse_feed
from news.services import store_headlines
from sources.http import fetch_body
from sources.registry import Provider, register_source

# La Tercera's items can hold whole articles.
MAX_FEED_BYTES = 5_000_000


def fetch_headlines(outlet: Outlet) -> list[Headline]:
    body = fetch_body(outlet.key, outlet.feed_path, timeout_seconds=20, max_bytes=MAX_FEED_BYTES)
    return parse_feed(body, outlet)


NEWS_SOURCE = register_source(
    "news",
    *(
        Provider(
            key=outlet.key,
            name=outlet.name,
            credit=f"{outlet.name} ({outlet.domain})",
            url=f"https://www.{outlet.domain}/",
            interval=outlet.interval,
            fetch=partial(fetch_headlines, outlet),
            store=store_headlines,
        )
        for outlet in OUTLETS.values()
    ),
)
