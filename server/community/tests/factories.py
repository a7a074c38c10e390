import factory

from accounts.tests.factories import UserFactory
from community.models import Post, PostPhoto, Reply
from photos.services import attach_photos
from photos.tests.factories import create_photo


class PostFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Post

    author = factory.SubFactory(UserFactory)
    text = factory.Sequence(lambda index: f"Aviso número {index}")
    commune_code = "13120"
    has_location = True
    lat = -33.45
    lng = -70.6


class ReplyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Reply

    post = factory.SubFactory(PostFactory)
    author = factory.SubFactory(UserFactory)
    text = factory.Sequence(lambda index: f"Respuesta número {index}")


def add_photo(post):
    """Attach a stored photo to `post`, and return the photo."""
    photo = create_photo(uploader_id=post.author_id)
    attach_photos(photo_ids=[photo.id], uploader_id=post.author_id)
    PostPhoto.objects.create(post=post, photo=photo, index=post.attachments.count())
    return photo
