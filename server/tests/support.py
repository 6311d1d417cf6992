from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import partialmethod
from uuid import UUID

from fastapi.testclient import TestClient

# A Wednesday.
INITIAL_TIME = datetime(2026, 3, 11, 12, tzinfo=UTC)


@dataclass
class FakeClock:
    time: datetime = INITIAL_TIME

    def now(self):
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)


@dataclass
class Member:
    """Sends requests with one user's bearer token."""

    client: TestClient
    id: UUID
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    def request(self, method, url, headers=None, **options):
        return self.client.request(method, url, headers=self.headers | (headers or {}), **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    delete = partialmethod(request, "DELETE")


def get_error(response):
    """Return the status and error code of `response`."""
    return response.status_code, response.json()["code"]
