"""The organisation's known terms and their stems."""

import re
from collections.abc import Collection, Sequence
from itertools import chain
from random import randrange
from uuid import UUID

from sqlalchemy import delete, text
from sqlalchemy.orm import Session
from Stemmer import Stemmer

from ninefold.accounts.models import Organisation
from ninefold.search_index.models import VocabularyTerm

# One item in this many counts towards its terms' estimates, which spares most of the updates.
SAMPLING_INTERVAL = 32
# Terms have no accents, but these stemmers recognise some common endings only with theirs.
ACCENTED_ENDINGS = {
    "french": {"ee(s?)$": r"ée\1", "iere(s?)$": r"ière\1"},
    "portuguese": {"cao$": "ção", "coes$": "ções", "encia(s?)$": r"ência\1"},
    "russian": {"(?<=[аеиоуыэюя])и$": "й"},
}

_SELECT_KNOWN_TERMS = text("""
    SELECT ARRAY(
        SELECT term FROM vocabulary_terms
        WHERE organisation_id = :organisation_id AND term = ANY(string_to_array(:terms, ' '))
    )
""")
_INSERT_TERMS = text("""
    INSERT INTO vocabulary_terms (organisation_id, term, stem)
    SELECT :organisation_id, *
    FROM unnest(string_to_array(:terms, ' '), string_to_array(:stems, ' '))
    ON CONFLICT DO NOTHING
""")
_ADD_TO_ESTIMATES = text("""
    UPDATE vocabulary_terms SET estimated_item_count = estimated_item_count + sampled.item_count
    FROM (
        SELECT term, count(*) * :sampling_interval AS item_count
        FROM unnest(string_to_array(:terms, ' ')) AS term GROUP BY term
    ) AS sampled
    WHERE organisation_id = :organisation_id AND vocabulary_terms.term = sampled.term
""")


def stem_terms(language: str, terms: Sequence[str]) -> list[str]:
    words = terms
    for ending, accented_ending in ACCENTED_ENDINGS.get(language, {}).items():
        words = [re.sub(ending, accented_ending, word) for word in words]
    # A stemmer is cheap to create, and is not safe to share between threads.
    stems = Stemmer(language, 0).stemWords(words)
    return [stem or term for term, stem in zip(terms, stems, strict=True)]


def find_known_terms(session: Session, organisation_id: UUID, terms: Collection[str]) -> set[str]:
    parameters = {"organisation_id": organisation_id, "terms": " ".join(terms)}
    return set(session.execute(_SELECT_KNOWN_TERMS, parameters).scalar_one())


def add_terms(session: Session, organisation_id: UUID, term_sets: Sequence[set[str]]) -> None:
    """Record the terms of some items, given as one set an item."""
    sorted_terms = sorted(set().union(*term_sets))
    language = session.get_one(Organisation, organisation_id).language
    parameters = {
        "organisation_id": organisation_id,
        "terms": " ".join(sorted_terms),
        "stems": " ".join(stem_terms(language, sorted_terms)),
    }
    session.execute(_INSERT_TERMS, parameters)

    if sampled_sets := [terms for terms in term_sets if randrange(SAMPLING_INTERVAL) == 0]:
        parameters = {
            "organisation_id": organisation_id,
            "terms": " ".join(chain.from_iterable(sampled_sets)),
            "sampling_interval": SAMPLING_INTERVAL,
        }
        session.execute(_ADD_TO_ESTIMATES, parameters)


def clear_vocabulary(session: Session, organisation_id: UUID) -> None:
    session.execute(delete(VocabularyTerm).filter_by(organisation_id=organisation_id))
