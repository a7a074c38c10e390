import re
import unicodedata

# Spanish particles that stay in lower case inside a name.
PARTICLES = {"a", "al", "con", "de", "del", "e", "en", "entre", "para", "por", "sin", "y"}


def fold_text(text: str) -> str:
    """Return `text` in lower case and without accents, for comparisons."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def collapse_whitespace(text: str) -> str:
    """Return `text` on one line, trimmed, and without NUL, which PostgreSQL rejects."""
    return " ".join(text.replace("\0", "").split())


def format_title_case(text: str) -> str:
    """Turn a provider's upper-case name into `Av. Pedro de Valdivia`."""
    first_word, *words = collapse_whitespace(text).title().split(" ")
    name = " ".join([first_word, *(w.lower() if w.lower() in PARTICLES else w for w in words)])
    # `str.title` leaves Roman numerals as "Ii" and "Xxi".
    return re.sub(r"\b[IVX][ivx]+\b", lambda numeral: numeral[0].upper(), name)
