from rest_framework import serializers

from transport.restrictions.models import EpisodeLevel
from transport.restrictions.selectors import RestrictionState


class PollutionEpisodeSerializer(serializers.Serializer):
    level = serializers.ChoiceField(EpisodeLevel.values)
    url = serializers.URLField()
    may_add_digits = serializers.BooleanField()
    may_add_non_catalytic_digits = serializers.BooleanField()


class RestrictionSerializer(serializers.Serializer):
    date = serializers.DateField()
    state = serializers.ChoiceField([state.value for state in RestrictionState])
    active = serializers.BooleanField(source="is_active")
    digits = serializers.ListField(child=serializers.IntegerField())
    non_catalytic_digits = serializers.ListField(child=serializers.IntegerField())
    starts_at = serializers.DateTimeField(allow_null=True)
    ends_at = serializers.DateTimeField(allow_null=True)
    is_holiday = serializers.BooleanField()
    episode = PollutionEpisodeSerializer(allow_null=True)
    credit = serializers.CharField()
