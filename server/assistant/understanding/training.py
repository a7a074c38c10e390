"""Fits one logistic regression per topic. Reads examples as JSON Lines and writes weights as JSON.

It runs as a short-lived child process, because scikit-learn would otherwise keep about 100 MB
resident in every process that answers questions.
"""

import json
import sys
from typing import Any

from sklearn.feature_extraction import DictVectorizer
from sklearn.linear_model import LogisticRegression

INVERSE_REGULARIZATION = 20
WEIGHT_DECIMAL_COUNT = 4


def fit_weights(examples: list[tuple[dict[str, float], str]]) -> dict[str, Any]:
    features, labels = zip(*examples, strict=True)
    vectorizer = DictVectorizer()
    matrix = vectorizer.fit_transform(features)
    # liblinear takes only 32-bit indices.
    matrix.indices, matrix.indptr = matrix.indices.astype("int32"), matrix.indptr.astype("int32")
    topics = sorted(set(labels))
    regressions = [
        LogisticRegression(
            C=INVERSE_REGULARIZATION, solver="liblinear", dual=True, max_iter=2000, random_state=0
        ).fit(matrix, [label == topic for label in labels])
        for topic in topics
    ]
    columns = [item.coef_[0].round(WEIGHT_DECIMAL_COUNT).tolist() for item in regressions]
    return {
        "topics": topics,
        "intercepts": [item.intercept_[0] for item in regressions],
        "weights": dict(zip(vectorizer.feature_names_, zip(*columns, strict=True), strict=True)),
    }


if __name__ == "__main__":
    sys.stdout.write(json.dumps(fit_weights([json.loads(line) for line in sys.stdin])))
