from transport.restrictions.models import Episode
from transport.restrictions.parser import DeclaredEpisode


def store_episodes(episodes: list[DeclaredEpisode]) -> None:
    """Add or revise episodes. A post that has left the feed does not cancel its episode."""
    Episode.objects.bulk_create(
        [Episode(date=episode.date, level=episode.level, url=episode.url) for episode in episodes],
        update_conflicts=True,
        unique_fields=["date"],
        update_fields=["level", "url"],
    )
