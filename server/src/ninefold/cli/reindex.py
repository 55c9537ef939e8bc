from functools import partial

import typer

from ninefold.cli.context import OrganisationOption, open_organisation
from ninefold.cli.output import create_progress
from ninefold.items.reindex import count_items, rebuild_index


def reindex_organisation(domain: OrganisationOption = None) -> None:
    """Rebuild the search index from the stored items. Search works meanwhile, and writes wait."""
    with (
        open_organisation(domain) as (session, organisation),
        create_progress() as progress,
    ):
        item_count = count_items(session, organisation.id)
        task_id = progress.add_task("Indexing", total=item_count)
        rebuild_index(session, organisation.id, partial(progress.advance, task_id))
    typer.echo(f"Indexed {item_count:,} items.")
