from collections import Counter, defaultdict
from dataclasses import dataclass, replace
from uuid import UUID

from community.models import ContentStatus, PostPhoto
from community.selectors import build_photo_prefetch
from core.pagination import Cursor, Page, paginate
from moderation.models import Report

QUEUE_PAGE_SIZE = 20


@dataclass(frozen=True)
class QueueItem:
    """One reported post or reply, represented by its first open report."""

    report: Report
    reason_counts: Counter[str]

    @property
    def report_count(self) -> int:
        return self.reason_counts.total()

    @property
    def reasons(self) -> list[dict[str, object]]:
        counts = self.reason_counts.most_common()
        return [{"reason": reason, "count": count} for reason, count in counts]

    @property
    def post_text(self) -> str | None:
        return self.report.post.text if self.report.reply_id else None

    @property
    def photos(self) -> list[PostPhoto]:
        return [] if self.report.reply_id else list(self.report.post.attachments.all())

    @property
    def is_hidden(self) -> bool:
        return self.report.content.status == ContentStatus.HIDDEN


def get_queue_page(cursor: Cursor | None) -> Page:
    """Return a page of QueueItem, the longest waiting first."""
    first_reports = (
        Report.objects.pending()
        .order_by("post_id", "reply_id", "created_at", "id")
        .distinct("post_id", "reply_id")
    )
    reports = (
        Report.objects.filter(id__in=first_reports.values("id"))
        .select_related("post__author__avatar", "reply__author__avatar")
        .prefetch_related(build_photo_prefetch("post__attachments"))
    )
    page = paginate(reports, cursor=cursor, page_size=QUEUE_PAGE_SIZE, is_descending=False)

    reason_counts: dict[tuple[UUID, UUID | None], Counter[str]] = defaultdict(Counter)
    post_ids = [report.post_id for report in page.results]
    for report in Report.objects.open().filter(post__in=post_ids).order_by("created_at"):
        reason_counts[report.post_id, report.reply_id][report.reason] += 1
    items = [
        QueueItem(report, reason_counts[report.post_id, report.reply_id]) for report in page.results
    ]
    return replace(page, results=items)
