from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404

from accounts.models import User
from accounts.services.users import suspend_user
from community.models import ContentStatus, Post, Reply
from community.services.locks import lock_visible_post
from community.services.posts import hide_post, remove_post, restore_post
from community.services.replies import remove_reply, restore_reply
from core.rate_limits import RateLimit
from moderation.errors import CannotSuspendError, SelfReportError
from moderation.models import Report, ReportState

AUTO_HIDE_REPORT_COUNT = 3
REPORT_LIMIT = RateLimit("report_limit", 20)


@transaction.atomic
def create_report(
    *, reporter: User, post_id: UUID, reason: str, reply_id: UUID | None = None
) -> tuple[Report, bool]:
    """Return the report and whether it is new. A member reports a post or a reply once."""
    post = lock_visible_post(post_id, reporter)
    reply = None
    if reply_id:
        reply = get_object_or_404(Reply.objects.visible_to(reporter), id=reply_id, post=post)
    if (reply or post).author_id == reporter.id:
        raise SelfReportError("reporter is the author of the reported content.")

    report, is_new = Report.objects.get_or_create(
        post=post, reply=reply, reporter=reporter, defaults={"reason": reason}
    )
    if is_new:
        REPORT_LIMIT.consume(reporter.id)
        _hide_if_widely_reported(post, reply)
    return report, is_new


def _hide_if_widely_reported(post: Post, reply: Reply | None) -> None:
    reports = Report.objects.open().filter(post=post, reply=reply)
    if reports.filter(reporter__in=User.objects.active()).count() < AUTO_HIDE_REPORT_COUNT:
        return
    if reply:
        remove_reply(post=post, reply=reply, status=ContentStatus.HIDDEN)
    else:
        hide_post(post=post)


@transaction.atomic
def hide_reported_content(*, report_id: UUID) -> None:
    report = _lock_pending_report(report_id)
    if report.reply:
        remove_reply(post=report.post, reply=report.reply, status=ContentStatus.HIDDEN)
        _close_reports(Q(reply=report.reply), ReportState.HIDDEN)
    else:
        remove_post(post=report.post, status=ContentStatus.HIDDEN)
        # Its replies disappear with it.
        _close_reports(Q(post=report.post), ReportState.HIDDEN)


@transaction.atomic
def dismiss_reports(*, report_id: UUID) -> None:
    """Close the reports on the content of `report_id`, and restore it if they had hidden it."""
    report = _lock_pending_report(report_id)
    if report.reply:
        restore_reply(post=report.post, reply=report.reply)
    else:
        restore_post(post=report.post)
    _close_reports(Q(post=report.post, reply=report.reply), ReportState.DISMISSED)


def suspend_reported_author(*, report_id: UUID) -> None:
    """Suspend the author. The receivers of `user_suspended` hide the content and close reports."""
    author = get_object_or_404(Report.objects.pending(), id=report_id).content.author
    if author is None or author.is_moderator:
        raise CannotSuspendError("The author is the assistant or a moderator.")
    suspend_user(user=author)


def close_reports_against(*, user: User) -> None:
    _close_reports(Q(post__author=user) | Q(reply__author=user), ReportState.HIDDEN)


def _lock_pending_report(report_id: UUID) -> Report:
    # Read after the lock, so that the second of two simultaneous decisions finds it closed.
    get_object_or_404(Post.objects.locked(), reports=report_id)
    return get_object_or_404(Report.objects.pending().select_related("post", "reply"), id=report_id)


def _close_reports(condition: Q, state: ReportState) -> None:
    Report.objects.open().filter(condition).update(state=state)
