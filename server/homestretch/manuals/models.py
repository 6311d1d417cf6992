from sqlmodel import Field

from homestretch.content.models import ContentRow


class ManualRow(ContentRow, table=True):
    __tablename__ = "manual"

    model: str
    # `normalize_model(model)`, by which the manual is looked up.
    model_key: str = Field(unique=True)
    body: str
