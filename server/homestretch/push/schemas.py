from enum import StrEnum
from typing import Annotated

from pydantic import Field

from homestretch.schemas import ApiModel, NoNul


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushToken(ApiModel):
    token: Annotated[str, Field(min_length=1, max_length=512), NoNul]
    platform: PushPlatform
