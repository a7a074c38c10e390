"""Strategies that damage a valid body and leave most of it intact."""

import json
import re
from contextlib import suppress

from hypothesis import strategies as st

MAX_MUTATION_COUNT = 6

# Values that overflow a column, a float or a date, or that PostgreSQL or JSON cannot hold.
EDGE_NUMBERS = ["0", "-1", "99", "0001", "9999", "32768", "2147483648", "9" * 20, "9" * 5000]
EDGE_TEXTS = [
    *("", " ", "\0", "\ud800", "\u202e", "²", "ß" * 150, "x" * 3000, "%s{0}", "<", "]]>"),
    *("NaN", "Infinity", "1e999", "&#0;", "&#xd800;", "http://[", "javascript:0"),
    *("0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", "0001-01-01", "9999-12-31"),
]
EDGE_VALUES = [
    *(None, True, [], {}, [None], [[]], {"": None}),
    *(0, -1, 0.5, 2**15, 2**31, 2**63, 10**400, 1e308, float("nan"), float("inf")),
]

texts = st.sampled_from(EDGE_TEXTS) | st.text(max_size=8)

NUMBER_PATTERN = re.compile(r"\d+")
ELEMENT_PATTERN = re.compile(r"<(\w+)[^<>]*>[^<]*</\1>|<[^<>]+>")
MARKUP_VALUE_PATTERN = re.compile(r'(?<=>)[^<>]+(?=<)|(?<==")[^"]+|(?<=CDATA\[)[^\]]+')


@st.composite
def mutate_bytes(draw, body):
    """Truncate `body`, or overwrite, insert or delete a few bytes."""
    start = draw(st.integers(0, len(body)))
    end = draw(st.integers(start, start + 20) | st.just(len(body)))
    return body[:start] + draw(st.binary(max_size=8)) + body[end:]


@st.composite
def mutate_structure(draw, body):
    """Change some values or elements of `body`, which is JSON, HTML or XML."""
    mutation_count = draw(st.integers(1, MAX_MUTATION_COUNT))
    with suppress(json.JSONDecodeError):
        document = json.loads(body)
        for _ in range(mutation_count):
            document = _mutate_json(draw, document)
        return json.dumps(document).encode()

    markup = body.decode()
    for _ in range(mutation_count):
        markup = _mutate_markup(draw, markup)
    return markup.encode(errors="surrogatepass")


def _mutate_json(draw, value):
    is_container = isinstance(value, dict | list) and value
    if not is_container:
        if isinstance(value, str) and draw(st.booleans()):
            return _mutate_text(draw, value)
        return draw(st.sampled_from(EDGE_VALUES) | texts)

    container = value.copy()
    key = draw(st.sampled_from(list(value) if isinstance(value, dict) else range(len(value))))
    # Descending is the most frequent action, so that most mutations reach a leaf.
    match draw(st.sampled_from([*["descend"] * 12, "replace", "delete", "duplicate"])):
        case "replace":
            return draw(st.sampled_from(EDGE_VALUES))
        case "delete":
            del container[key]
        case "duplicate" if isinstance(value, list):
            container.append(value[key])
        case _:
            container[key] = _mutate_json(draw, value[key])
    return container


def _mutate_markup(draw, markup):
    if draw(st.booleans()):
        return _replace_match(draw, markup, MARKUP_VALUE_PATTERN, _mutate_text)
    return _replace_match(
        draw,
        markup,
        ELEMENT_PATTERN,
        lambda draw, element: draw(st.sampled_from(["", element * 2])),
    )


def _mutate_text(draw, text):
    match draw(st.sampled_from(["number", "insert", "replace"])):
        case "number" if NUMBER_PATTERN.search(text):
            return _replace_match(
                draw, text, NUMBER_PATTERN, lambda draw, _: draw(st.sampled_from(EDGE_NUMBERS))
            )
        case "replace":
            return draw(texts)
        case _:
            index = draw(st.integers(0, len(text)))
            return text[:index] + draw(texts) + text[index:]


def _replace_match(draw, text, pattern, mutate):
    """Replace one match of `pattern` in `text` with `mutate(draw, match)`."""
    spans = [match.span() for match in pattern.finditer(text)]
    if not spans:
        return text
    start, end = draw(st.sampled_from(spans))
    return text[:start] + mutate(draw, text[start:end]) + text[end:]
