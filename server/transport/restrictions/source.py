from datetime import timedelta

from sources.http import fetch_body
from sources.registry import Provider, register_source
from transport.restrictions.parser import DeclaredEpisode, parse_episodes
from transport.restrictions.services import store_episodes


def fetch_episodes() -> list[DeclaredEpisode]:
    body = fetch_body(
        "aire_rm",
        "/wp-json/wp/v2/posts",
        timeout_seconds=30,
        query={"per_page": 10, "_fields": "date,link,title"},
    )
    return parse_episodes(body)


RESTRICTIONS_SOURCE = register_source(
    "restrictions",
    Provider(
        key="aire_rm",
        name="Aire RM",
        credit=(
            "Ministerio de Transportes y Telecomunicaciones; "
            "Ministerio del Medio Ambiente (Aire RM)"
        ),
        url="https://airerm.mma.gob.cl/",
        interval=timedelta(hours=1),
        fetch=fetch_episodes,
        store=store_episodes,
    ),
)
