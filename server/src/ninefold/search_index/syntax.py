"""Writes PostgreSQL's tsvector and tsquery literals.

Lexemes hold only letters, digits, marks and markers, never a quote or a backslash, so they need
no escaping. The literals are always sent as bound parameters.
"""

from collections.abc import Iterable


def quote_lexeme(lexeme: str) -> str:
    return f"'{lexeme}'"


def quote_prefix(prefix: str) -> str:
    return f"'{prefix}':*"


def join_alternatives(queries: Iterable[str]) -> str:
    return f"({'|'.join(queries)})"


def join_requirements(queries: Iterable[str]) -> str:
    return f"({'&'.join(queries)})"


def join_phrase(queries: Iterable[str]) -> str:
    return f"({'<->'.join(queries)})"


def format_vector(lexemes: Iterable[str]) -> str:
    return " ".join(lexemes)


def format_positional_vector(terms: Iterable[str]) -> str:
    return " ".join(f"{term}:{position}" for position, term in enumerate(terms, start=1))
