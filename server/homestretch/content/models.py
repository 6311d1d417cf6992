from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class ContentRow(SQLModel):
    """A record that editors maintain. Members see it only while it is published."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    title: str
    published: bool = False
    # Increases with each change, so that the admin can refuse a form that was opened before it.
    revision: int = 1
    updated_at: datetime
