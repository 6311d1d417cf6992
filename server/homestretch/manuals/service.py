from sqlmodel import Session, select

from homestretch.errors import NotFoundError
from homestretch.manuals.models import ManualRow
from homestretch.manuals.schemas import Manual
from homestretch.text import clean_line


def normalize_model(model: str) -> str:
    """Ignore letter case, extra whitespace and the NUL padding of Bluetooth strings."""
    return clean_line(model).casefold()


def find_manual(db_session: Session, model: str) -> ManualRow | None:
    statement = select(ManualRow).where(ManualRow.model_key == normalize_model(model))
    return db_session.exec(statement).one_or_none()


def get_published_manual(db_session: Session, model: str) -> Manual:
    row = find_manual(db_session, model)
    if row is None or not row.published:
        raise NotFoundError("manual for model", repr(model[:100]))
    return Manual(
        model=row.model, title=row.title, body_markdown=row.body, updated_at=row.updated_at
    )
