from accounts.tests.factories import UserFactory
from moderation.services import create_report


def create_reports(post, *, count=1, reply=None, reason="spam"):
    """Have `count` new members report `post` or `reply`, and return the first report."""
    reply_id = reply.id if reply else None
    reports = [
        create_report(reporter=reporter, post_id=post.id, reply_id=reply_id, reason=reason)[0]
        for reporter in UserFactory.create_batch(count)
    ]
    return reports[0]
