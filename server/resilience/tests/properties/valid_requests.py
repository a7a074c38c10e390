"""Sample rows, and a request that succeeds for each operation of the API."""

from types import SimpleNamespace
from uuid import uuid4

from django.core.management import call_command

from accounts.services.sessions import create_session_token
from accounts.tests.factories import ModeratorFactory, UserFactory
from accounts.tests.sign_in import EMAIL, receive_code
from community.models import Block
from community.tests.factories import PostFactory, ReplyFactory, add_photo
from earthquakes.models import Earthquake
from moderation.tests.factories import create_reports
from notifications.batches import create_deliveries
from notifications.models import PendingBatch
from notifications.tests.factories import DeviceFactory, record_test_alert
from photos.tests.factories import build_image_bytes, create_photo

COMMUNE = {"commune": "13101"}
POSITION = {"lat": -33.44, "lng": -70.65}


def create_rows():
    """Load the sample data. The moderator owns a post, a reply and a photo, and blocks a member."""
    call_command("load_sample_data")
    member, moderator = UserFactory(), ModeratorFactory()
    Block.objects.create(blocker=moderator, blocked=UserFactory())
    post = PostFactory(author=moderator)
    add_photo(post)
    reported_post = PostFactory(author=member)

    device = DeviceFactory()
    record_test_alert()
    create_deliveries(batch_id=PendingBatch.objects.latest("id").id)

    return SimpleNamespace(
        tokens={
            "guest": None,
            "member": create_session_token(user=member),
            "moderator": create_session_token(user=moderator),
        },
        # The `{id}` of a path, by the path's first segment.
        ids={
            "blocks": member.id,
            "devices": device.public_id,
            "earthquakes": Earthquake.objects.first().id,
            "follows": member.id,
            "moderation": create_reports(reported_post).id,
            "posts": post.id,
            "replies": ReplyFactory(post=post, author=moderator).id,
            "users": member.id,
        },
        reported_post_id=str(reported_post.id),
        photo_id=str(create_photo(uploader_id=moderator.id).id),
        sign_in_code=receive_code(),
    )


def build_path_parameters(operation, rows):
    return {"id": str(rows.ids[operation.path.split("/")[1]])} if "{id}" in operation.path else {}


def build_query(operation):
    names = {parameter.name for parameter in operation.query}
    return {name: value for name, value in (COMMUNE | POSITION).items() if name in names}


def build_bodies(rows):
    """Return a body with every field, by the label of each operation that takes one."""
    switches = dict.fromkeys(
        ["quake", "dailyWeather", "extremeWeather", "traffic", "followed"], True
    )
    return {
        "POST /assistant/ask": {"question": "¿Cuánto son 20 UF?", **COMMUNE, **POSITION},
        "POST /auth/code": {"email": EMAIL},
        "POST /auth/verify": {"email": EMAIL, "code": rows.sign_in_code},
        "PUT /devices/{id}": {
            **COMMUNE,
            **POSITION,
            "locale": "es",
            "prefs": {**switches, "minMagnitude": 5, "maxDistanceKm": 300},
            "pushToken": "token-1",
            "platform": "ios",
        },
        "PATCH /me": {
            "displayName": "Camila",
            "locale": "en",
            "avatarMediaId": rows.photo_id,
            "hasAcceptedRules": True,
        },
        "POST /media": {"file": build_image_bytes()},
        "POST /posts": {
            **COMMUNE,
            **POSITION,
            "id": str(uuid4()),
            "text": "@altiro ¿tembló?",
            "mediaIds": [rows.photo_id],
        },
        "PUT /posts/{id}/reaction": {"kind": "like"},
        "POST /posts/{id}/replies": {"id": str(uuid4()), "text": "Hola"},
        "POST /reports": {"postId": rows.reported_post_id, "replyId": None, "reason": "spam"},
    }
