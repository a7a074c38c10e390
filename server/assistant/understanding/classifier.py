"""Scores topics with a linear model that each process trains from the phrases in `data`."""

from functools import cache
from math import exp
from typing import Any

from assistant.topics import Topic
from assistant.understanding.features import find_group_features, find_keyword_topics, prepare_text
from assistant.understanding.resources import read_keywords, read_phrases

Example = tuple[str, Topic]
TopicScores = dict[Topic, float]

INVERSE_REGULARIZATION = 10
FEATURE_WEIGHTS = {"keywords": 0.6, "groups": 0.4}


def compute_topic_scores(texts: list[str]) -> list[TopicScores]:
    """Return the probability of each topic for each text.

    Topics are scored independently, so a text that resembles none has only low scores.
    """
    model = get_model()
    topics = [Topic(label) for label in model.classes_]
    rows = model.decision_function([prepare_text(text) for text in texts])
    return [
        {topic: 1 / (1 + exp(-logit)) for topic, logit in zip(topics, row, strict=True)}
        for row in rows
    ]


@cache
def get_model() -> Any:
    """Return the trained model. A serving process calls this once at startup."""
    return train_model(read_examples())


def read_examples() -> list[Example]:
    phrases = [(phrase, topic) for topic in Topic for phrase in read_phrases(topic)]
    keywords = [(term, topic) for topic, terms in read_keywords().items() for term in terms]
    return phrases + keywords


def train_model(examples: list[Example]) -> Any:
    # Imported here because scikit-learn costs a second and about 100 MB, and most processes that
    # load this module never classify.
    from sklearn.feature_extraction.text import CountVectorizer, TfidfVectorizer
    from sklearn.linear_model import LogisticRegression
    from sklearn.multiclass import OneVsRestClassifier
    from sklearn.pipeline import FeatureUnion, make_pipeline

    features = FeatureUnion(
        [
            ("words", TfidfVectorizer(token_pattern=r"\S+", ngram_range=(1, 2), binary=True)),
            ("characters", TfidfVectorizer(analyzer="char_wb", ngram_range=(3, 5), binary=True)),
            ("keywords", CountVectorizer(analyzer=find_keyword_topics)),
            ("groups", CountVectorizer(analyzer=find_group_features)),
        ],
        transformer_weights=FEATURE_WEIGHTS,
    )
    regression = LogisticRegression(
        C=INVERSE_REGULARIZATION, solver="liblinear", dual=True, max_iter=1000, random_state=0
    )
    return make_pipeline(features, OneVsRestClassifier(regression)).fit(
        [prepare_text(text) for text, _topic in examples],
        [topic.value for _text, topic in examples],
    )
