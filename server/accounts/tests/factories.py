import factory
from django.utils import timezone

from accounts.models import Role, User


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"member{index}@example.com")
    display_name = factory.Sequence(lambda index: f"Vecina {index}")
    rules_accepted_at = factory.LazyFunction(timezone.now)


class ModeratorFactory(UserFactory):
    role = Role.MODERATOR
