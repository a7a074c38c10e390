from uuid import uuid4
from xml.sax.saxutils import escape

from django.utils import timezone

from news.models import NewsItem
from news.outlets import OUTLETS


def build_item(
    title="Abren un parque en Renca",
    link="https://www.cooperativa.cl/noticias/pais/parque.html",
    published_at="Tue, 14 Jul 2026 09:00:00 -0400",
):
    return (
        f"<item><title><![CDATA[{title}]]></title><link>{escape(link)}</link>"
        f"<pubDate>{published_at}</pubDate></item>"
    )


def build_feed(*items):
    return f'<rss version="2.0"><channel>{"".join(items)}</channel></rss>'.encode()


def create_item(title, outlet_key="cooperativa", published_at=None):
    return NewsItem.objects.create(
        url=f"https://www.{OUTLETS[outlet_key].domain}/{uuid4()}",
        title=title,
        outlet_key=outlet_key,
        published_at=published_at or timezone.now(),
    )
