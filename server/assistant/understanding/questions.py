"""Decides which topics a question asks about."""

import re
from dataclasses import dataclass

from assistant.topics import Topic
from assistant.understanding.classifier import TopicScores, compute_topic_scores
from assistant.understanding.emergencies import find_emergency_kinds
from assistant.understanding.features import find_keyword_topics, find_word_classes, prepare_text
from assistant.understanding.places import find_commune
from communes.catalog import Commune

# "@altiro" in any letter case, but not as part of an email address or of a longer handle.
HANDLE_PATTERN = re.compile(r"(?<![\w@])@altiro(?!\w|\.\w)", re.IGNORECASE)
CLAUSE_BOUNDARY_PATTERN = re.compile(
    r"[¿?!;\n+&]|[.,](?![0-9])|\b(?:y(?! canto)|and|plus|also|adem[aá]s|tambi[eé]n|de paso)\b"
    # A second question can also start without punctuation.
    r"|(?=\b(?:c[oó]mo (?:est[aá]|anda)|a cu[aá]nto|what about)\b)",
    re.IGNORECASE,
)
# How a question or a request starts, as opposed to a remark such as "perdí la micro".
REQUEST_PATTERN = re.compile(
    r"(?:a |de |en )?(?:que|cual|cuanto|cuanta|cuantos|cuando|donde|como|quien|precio|valor|dame"
    r"|recomienda\w*|cuentame|what|whats|when|where|who|how|which|give|recommend)\b"
)
NOUN_PHRASE_PATTERN = re.compile(r"(?:(?:el|la|los|las|del|un|una|the|a) )?\w+(?: hoy| today)?")
PREDICTION_PATTERN = re.compile(
    r"\b(?:va\w* a (?:temblar|haber|estar|subir|bajar|valer|costar|llegar|venir|ocurrir)|temblara"
    r"|habra|valdra|subira|bajara|costara|predec\w+|predic\w+|proyeccion"
    r"|will (?!i\b|it cost\b)|going to (?:be|rise|fall|drop|go|hit)|next (?:week|month|year))"
)
# The cached data says nothing about the future of these topics.
UNPREDICTABLE_TOPICS = {Topic.EARTHQUAKE, Topic.INDICATORS, Topic.FUEL}
# The cached data of these topics covers only Chile.
DOMESTIC_TOPICS = {Topic.EARTHQUAKE, Topic.WEATHER, Topic.FUEL}

MIN_CONFIDENCE = 0.3
# A fragment has less context than a whole question, so it needs more confidence.
MIN_CLAUSE_CONFIDENCE = 0.6
MIN_EMERGENCY_CONFIDENCE = 0.25
MAX_TOPIC_COUNT = 3


@dataclass(frozen=True)
class Intent:
    topic: Topic
    # The part of the question that is about `topic`.
    text: str


@dataclass(frozen=True)
class Understanding:
    # Never empty.
    intents: list[Intent]
    # The commune that the question names.
    commune: Commune | None

    @property
    def topics(self) -> list[Topic]:
        return [intent.topic for intent in self.intents]


def understand_question(question: str) -> Understanding:
    text = HANDLE_PATTERN.sub("", question).strip()
    return Understanding(intents=_find_intents(text), commune=find_commune(text))


def _find_intents(text: str) -> list[Intent]:
    scores = compute_topic_scores(text)
    if find_emergency_kinds(text) or _is_likely_emergency(scores):
        return [Intent(Topic.EMERGENCY, text)]

    clauses = _split_clauses(text)
    intents = _group_clauses(clauses, list(map(_select_clause_topic, clauses)))
    if len(intents) > 1:
        return intents[:MAX_TOPIC_COUNT]
    # One clear clause outweighs the small talk around it.
    topic = intents[0].topic if intents else _select_topic(text, scores, MIN_CONFIDENCE)
    return [Intent(topic or Topic.UNSUPPORTED, text)]


def _split_clauses(text: str) -> list[str]:
    words = text.split()
    # A list of keywords, such as "dólar clima", has no boundary between its topics.
    topics = (find_keyword_topics(prepare_text(word)) for word in words)
    if all(len(word_topics) == 1 for word_topics in topics):
        return words
    return [clause for clause in CLAUSE_BOUNDARY_PATTERN.split(text) if clause.strip()]


def _is_likely_emergency(scores: TopicScores) -> bool:
    """An emergency outranks a moderate score for another topic, but not a confident one."""
    rival_score = max(score for topic, score in scores.items() if topic is not Topic.EMERGENCY)
    return scores[Topic.EMERGENCY] >= max(MIN_EMERGENCY_CONFIDENCE, rival_score / 2)


def _select_topic(text: str, scores: TopicScores, min_confidence: float) -> Topic | None:
    topic = max(scores, key=scores.__getitem__)
    if scores[topic] < min_confidence:
        return None
    prepared_text = prepare_text(text)
    is_prediction = topic in UNPREDICTABLE_TOPICS and PREDICTION_PATTERN.search(prepared_text)
    is_abroad = topic in DOMESTIC_TOPICS and "abroad" in find_word_classes(prepared_text)
    return Topic.UNSUPPORTED if is_prediction or is_abroad else topic


def _select_clause_topic(clause: str) -> Topic | None:
    topic = _select_topic(clause, compute_topic_scores(clause), MIN_CLAUSE_CONFIDENCE)
    if topic is Topic.UNSUPPORTED:
        return topic if _is_unsupported_request(prepare_text(clause)) else None
    if topic is Topic.NEWS:
        # In "¿qué pasó, tembló?", the first clause does not ask for the news.
        return topic if topic in find_keyword_topics(prepare_text(clause)) else None
    return None if topic is Topic.EMERGENCY else topic


def _is_unsupported_request(prepared_clause: str) -> bool:
    if prepared_clause.startswith(("quien ", "who ")):
        return True
    has_subject = find_keyword_topics(prepared_clause) or (
        {"medicine", "symptom"} & set(find_word_classes(prepared_clause))
    )
    is_request = REQUEST_PATTERN.match(prepared_clause) or NOUN_PHRASE_PATTERN.fullmatch(
        prepared_clause
    )
    return bool(has_subject and is_request)


def _group_clauses(clauses: list[str], topics: list[Topic | None]) -> list[Intent]:
    """Join the clauses of each topic. A clause without a topic belongs to the nearest before it."""
    current_topic = next(filter(None, topics), None)
    if current_topic is None:
        return []
    clauses_by_topic: dict[Topic, list[str]] = {}
    for clause, topic in zip(clauses, topics, strict=True):
        current_topic = topic or current_topic
        clauses_by_topic.setdefault(current_topic, []).append(clause.strip())
    return [Intent(topic, ", ".join(parts)) for topic, parts in clauses_by_topic.items()]
