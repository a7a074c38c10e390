import re
import unicodedata

# These match what `str.title` gets wrong. A Spanish particle stays in lower case between two words.
PARTICLE_PATTERN = re.compile(
    r"(?<=[^:] )(?<!Local )(?<!Lote )(?:A|Al|Con|De|Del|E|En|Entre|Para|Por|Sin|Y)(?= )"
)
# The endings of "Freddy's" and "1st".
SUFFIX_PATTERN = re.compile(r"(?<=\w')S\b|(?<=\d)[A-Z][a-z]\b")
ROMAN_NUMERAL_PATTERN = re.compile(r"\b(?=[IVX])(?i:X{0,3}(?:IX|IV|V?I{0,3}))\b")


def fold_text(text: str) -> str:
    """Return `text` in lower case and without accents, for comparisons."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def collapse_whitespace(text: str) -> str:
    """Return `text` on one line, trimmed, and without NUL, which PostgreSQL rejects."""
    return " ".join(text.replace("\0", "").split())


def format_title_case(text: str) -> str:
    """Turn a provider's upper-case name into `Av. Pedro de Valdivia`."""
    name = collapse_whitespace(text).title()
    name = PARTICLE_PATTERN.sub(lambda particle: particle[0].lower(), name)
    name = SUFFIX_PATTERN.sub(lambda suffix: suffix[0].lower(), name)
    return ROMAN_NUMERAL_PATTERN.sub(lambda numeral: numeral[0].upper(), name)
