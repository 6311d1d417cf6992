from datetime import UTC, datetime

import pytest

from tests.factories import build_profile
from tests.support import get_error


def test_saved_profile_replaces_the_previous_one(member):
    profile = build_profile(displayName="Zoë 🚲", weightUnit="st", heightUnit="ftIn")

    assert member.put("/me", json=profile).json()["profile"] == profile
    assert member.get("/me").json()["profile"] == profile


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [
        (" Alex \n", "Alex"),
        ("Alex\r\n\r\nB", "Alex B"),
        ("\ufeff\u202eAlex\x1b", "Alex"),
        ("Alex 🚴\u200d♀\ufe0f", "Alex 🚴\u200d♀\ufe0f"),
    ],
    ids=ascii,
)
def test_display_name_is_one_visible_line(member, typed_name, expected_name):
    response = member.put("/me", json=build_profile(displayName=typed_name))

    assert response.json()["profile"]["displayName"] == expected_name


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("displayName", " A "),
        ("displayName", "A" * 31),
        ("displayName", "Al\x00ex"),
        ("displayName", "\u200b\u200b"),
        ("displayName", 12),
        ("heightCm", 99.9),
        ("heightCm", 250.1),
        ("birthYear", 1899),
        ("birthYear", 2011),
        ("goal", "fame"),
        ("sex", None),
    ],
)
def test_invalid_field_is_named(member, field_name, value):
    response = member.put("/me", json=build_profile(**{field_name: value}))

    assert get_error(response) == (422, "invalid_request")
    assert field_name in response.json()["message"]


def test_minimum_age_follows_the_earliest_time_zone(create_member, clock):
    clock.time = datetime(2026, 12, 31, 12, tzinfo=UTC)

    assert create_member().put("/me", json=build_profile(birthYear=2011)).status_code == 200
