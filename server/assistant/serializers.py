from rest_framework import serializers

from assistant.models import QueryState
from assistant.topics import Topic
from communes.serializers import CommuneField, OptionalPositionSerializer
from indicators.models import IndicatorCode

MAX_QUESTION_LENGTH = 300


class QuestionSerializer(OptionalPositionSerializer):
    question = serializers.CharField(max_length=MAX_QUESTION_LENGTH)
    commune = CommuneField()


class CitationSerializer(serializers.Serializer):
    name = serializers.CharField()
    url = serializers.URLField()
    is_available = serializers.BooleanField()
    fetched_at = serializers.DateTimeField(allow_null=True)


class AnswerLinkSerializer(serializers.Serializer):
    title = serializers.CharField()
    url = serializers.CharField(help_text="A `tel:` or `https:` URL.")


class AnswerSerializer(serializers.Serializer):
    state = serializers.ChoiceField([QueryState.ANSWERED.value], default=QueryState.ANSWERED.value)
    answer = serializers.CharField(source="text")
    topics = serializers.ListField(child=serializers.ChoiceField([topic.value for topic in Topic]))
    commune = CommuneField()
    sources = CitationSerializer(source="citations", many=True)
    links = AnswerLinkSerializer(many=True)


class SummaryStorySerializer(serializers.Serializer):
    title = serializers.CharField()
    url = serializers.URLField()
    published_at = serializers.DateTimeField()
    outlet_count = serializers.IntegerField()

    def get_fields(self) -> dict[str, serializers.Field]:
        # `source` is also an attribute of Serializer, so it cannot be declared above.
        return {**super().get_fields(), "source": serializers.CharField()}


class SummaryEarthquakeSerializer(serializers.Serializer):
    id = serializers.CharField()
    magnitude = serializers.FloatField()
    place = serializers.CharField()
    time = serializers.DateTimeField()


class SummaryIndicatorSerializer(serializers.Serializer):
    code = serializers.ChoiceField(IndicatorCode.values)
    value = serializers.FloatField()
    prev_value = serializers.FloatField(allow_null=True)


class DailySummarySerializer(serializers.Serializer):
    date = serializers.DateField()
    locale = serializers.CharField()
    text = serializers.CharField()
    created_at = serializers.DateTimeField()
    stories = SummaryStorySerializer(many=True)
    earthquakes = SummaryEarthquakeSerializer(many=True)
    indicators = SummaryIndicatorSerializer(many=True)
