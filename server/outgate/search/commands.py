import click
from flask.cli import with_appcontext
from sqlalchemy import select

from outgate.accounts.models import Org
from outgate.extensions import db
from outgate.search import rebuild
from outgate.transaction import commit_transaction


@click.command("rebuild")
@click.option("--org-id", help="Rebuild only this org.")
@with_appcontext
def rebuild_index(org_id: str | None) -> None:
    """Rebuild the search index. Search and messaging keep working meanwhile."""
    statement = select(Org).order_by(Org.name)
    orgs = db.session.scalars(statement.where(Org.id == org_id) if org_id else statement).all()
    if org_id and not orgs:
        raise click.BadParameter(f"org_id={org_id} was not found", param_hint="--org-id")
    for org in orgs:
        record_count = rebuild.count_source_records(org.id)
        with click.progressbar(length=record_count, label=org.name, show_pos=True) as progress:
            for batch_size in rebuild.reindex_in_batches(org.id):
                commit_transaction()
                progress.update(batch_size)
        rebuild.delete_orphaned_documents(org.id)
        commit_transaction()
        click.echo(f"Indexed {record_count} messages and loads")
