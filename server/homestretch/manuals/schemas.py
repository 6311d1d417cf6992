from pydantic import Field

from homestretch.schemas import ApiModel, UtcDatetime


class Manual(ApiModel):
    model: str
    title: str
    body_markdown: str = Field(description="Plain text; a blank line separates paragraphs")
    updated_at: UtcDatetime
