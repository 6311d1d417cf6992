"""The storage format of samples: the API's JSON array, compressed with gzip."""

import gzip

from pydantic_core import to_json

from homestretch.workouts.schemas import Sample

FORMAT_VERSION = 1
# Level 9 takes ten times as long for 15% fewer bytes.
COMPRESSION_LEVEL = 4


def compress_samples(samples: list[Sample]) -> bytes:
    return gzip.compress(to_json(samples), COMPRESSION_LEVEL, mtime=0)
