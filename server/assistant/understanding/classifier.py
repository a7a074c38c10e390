"""Scores topics with a linear model that each process trains from the phrases in `data`."""

import json
import subprocess
import sys
from array import array
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from math import exp
from pathlib import Path

from assistant.topics import Topic
from assistant.understanding.features import extract_features
from assistant.understanding.resources import read_keywords, read_phrases

Example = tuple[str, Topic]
TopicScores = dict[Topic, float]

TRAINING_SCRIPT = Path(__file__).with_name("training.py")


@dataclass(frozen=True)
class Model:
    topics: list[Topic]
    # Each sequence has one value per topic.
    intercepts: Sequence[float]
    weights_by_feature: dict[str, Sequence[float]]


def compute_topic_scores(text: str) -> TopicScores:
    """Return the probability of each topic.

    Topics are scored independently, so a text that resembles none has only low scores.
    """
    model = get_model()
    logits = list(model.intercepts)
    for feature, value in extract_features(text).items():
        for index, weight in enumerate(model.weights_by_feature.get(feature, ())):
            logits[index] += weight * value
    return {topic: 1 / (1 + exp(-logit)) for topic, logit in zip(model.topics, logits, strict=True)}


@cache
def get_model() -> Model:
    """Return the trained model. A serving process calls this once at startup."""
    return train_model(read_examples())


def read_examples() -> list[Example]:
    phrases = [(phrase, topic) for topic in Topic for phrase in read_phrases(topic)]
    keywords = [(term, topic) for topic, terms in read_keywords().items() for term in terms]
    return phrases + keywords


def train_model(examples: list[Example]) -> Model:
    # Serialized one by one, so that the features of all examples are never in memory together.
    lines = "\n".join(json.dumps([extract_features(text), topic]) for text, topic in examples)
    output = subprocess.check_output([sys.executable, "-P", TRAINING_SCRIPT], input=lines.encode())
    result = json.loads(output)
    return Model(
        topics=[Topic(name) for name in result["topics"]],
        intercepts=result["intercepts"],
        weights_by_feature={name: array("f", row) for name, row in result["weights"].items()},
    )
