"""The community's realtime events. Each leaves after the commit.

Events name a member's content by id. Clients then fetch it over REST, where visibility is checked
for each viewer and photo URLs take the viewer's host.
"""

from collections.abc import Sequence
from uuid import UUID

from community.models import Post, Reply
from community.selectors import list_block_counterparts, list_follower_ids
from community.serializers import ReplySerializer
from realtime.events import Event, publish_on_commit
from realtime.rooms import build_area_room, build_post_room, build_user_room


def emit_new_post(post: Post, follower_ids: Sequence[UUID]) -> None:
    data = {"post_id": post.id, "author_id": post.author_id, "lat": post.lat, "lng": post.lng}
    nearby_event = Event(
        name="post:new",
        data={**data, "feed": "nearby"},
        rooms=[build_area_room(post.position)],
        excluded_rooms=_list_blocked_rooms(post.author_id),
    )
    following_event = Event(
        name="post:new",
        data={**data, "feed": "following"},
        rooms=[build_user_room(follower_id) for follower_id in follower_ids],
    )
    publish_on_commit([nearby_event, following_event])


def emit_removed_post(post: Post) -> None:
    user_ids = [post.author_id, *list_follower_ids(post.author_id)]
    rooms = [
        build_area_room(post.position),
        build_post_room(post.id),
        *map(build_user_room, user_ids),
    ]
    publish_on_commit([Event(name="post:removed", data={"post_id": post.id}, rooms=rooms)])


def emit_new_reply(post: Post, reply: Reply) -> None:
    _emit_reply_change("reply:new", post, reply)


def emit_removed_reply(post: Post, reply: Reply) -> None:
    _emit_reply_change("reply:removed", post, reply)


def emit_assistant_reply(post: Post, reply: Reply) -> None:
    event = Event(
        name="assistant:reply",
        data={
            "post_id": post.id,
            "reply_count": post.reply_count,
            "reply": ReplySerializer(reply).data,
        },
        rooms=[build_post_room(post.id), build_user_room(post.author_id)],
        excluded_rooms=_list_blocked_rooms(post.author_id),
    )
    publish_on_commit([event])


def emit_reaction_counts(post: Post) -> None:
    event = Event(
        name="reaction:update",
        data={"post_id": post.id, "reaction_counts": post.reaction_counts},
        rooms=[build_post_room(post.id)],
        excluded_rooms=_list_blocked_rooms(post.author_id),
    )
    publish_on_commit([event])


def _emit_reply_change(name: str, post: Post, reply: Reply) -> None:
    excluded_rooms = _list_blocked_rooms(post.author_id)
    if reply.author_id:
        excluded_rooms += _list_blocked_rooms(reply.author_id)
    event = Event(
        name=name,
        data={"post_id": post.id, "reply_id": reply.id, "reply_count": post.reply_count},
        rooms=[build_post_room(post.id)],
        excluded_rooms=excluded_rooms,
    )
    publish_on_commit([event])


def _list_blocked_rooms(author_id: UUID) -> list[str]:
    return [build_user_room(user_id) for user_id in list_block_counterparts(author_id)]
