"""The lexemes of the GIN index. A marker, which no term contains, keeps each kind apart.

Changing the form of any lexeme requires `ninefold reindex`.
"""

from collections.abc import Sequence
from itertools import pairwise
from uuid import UUID
from zlib import crc32

# Prefixes up to this length have their own lexemes. Longer ones are expanded from the vocabulary.
PREFIX_LEXEME_LENGTH = 3
# Pairs share this many lexemes, which bounds the index's key count. Phrases are rechecked.
PAIR_BUCKET_COUNT = 16_384
_PAIR_LEXEMES = [f"+{bucket:x}" for bucket in range(PAIR_BUCKET_COUNT)]
# Stands in for the terms of an item that has too many for one tsvector.
OVERFLOW_LEXEME = "~"


def format_prefix_lexeme(prefix: str) -> str:
    return f"{prefix}*"


def format_title_lexeme(lexeme: str) -> str:
    return f"^{lexeme}"


def format_exact_title_lexeme(terms: Sequence[str]) -> str:
    return f"={crc32(' '.join(terms).encode()):x}"


def list_pair_lexemes(terms: Sequence[str]) -> list[str]:
    """Hash each two adjacent terms. Only the start of the second counts, as it may be a prefix."""
    return [
        _PAIR_LEXEMES[
            crc32(f"{first} {second[:PREFIX_LEXEME_LENGTH]}".encode()) % PAIR_BUCKET_COUNT
        ]
        for first, second in pairwise(terms)
    ]


def format_contact_lexeme(contact_id: UUID) -> str:
    return f"@{contact_id.hex}"


def format_owner_lexeme(contact_id: UUID) -> str:
    return f"${contact_id.hex}"


def format_type_lexeme(item_type: str) -> str:
    return f"%{item_type}"


def format_year_lexeme(year: int) -> str:
    return f"/{year}"


def format_month_lexeme(year: int, month: int) -> str:
    return f"/{year}-{month}"
