"""Normalization of answers for comparison."""

import re
import unicodedata

QUOTES = '"`´ʹʺʻʼ‘’‚‛“”„‟′″‹›«»「」『』＂＇׳״'
DASHES = "‐‑‒–—―−﹘﹣－־"
# Soft hyphen, zero-width space, direction marks, word joiner, emoji selector, byte order mark.
INVISIBLE_CHARACTERS = "\u00ad\u200b\u200e\u200f\u2060\ufe0f\ufeff"
PUNCTUATION_TABLE = str.maketrans(
    QUOTES + DASHES, "'" * len(QUOTES) + "-" * len(DASHES), INVISIBLE_CHARACTERS
)
# Latin letters that Unicode does not decompose into a base letter and an accent.
LATIN_LETTER_TABLE = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ħ": "h", "ŧ": "t", "ı": "i", "æ": "ae", "œ": "oe"}
)
LATIN_ACCENT_PATTERN = re.compile(r"(?<=[a-z])[\u0300-\u036f]+")


def normalize_answer(answer: str) -> str:
    """Remove differences of case, spacing, Latin accents, and quote or dash style."""
    decomposed = unicodedata.normalize("NFKD", answer.translate(PUNCTUATION_TABLE)).casefold()
    unaccented = LATIN_ACCENT_PATTERN.sub("", decomposed.translate(LATIN_LETTER_TABLE))
    return " ".join(unaccented.split())
