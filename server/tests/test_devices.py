from uuid import uuid4

import pytest

from tests.factories import build_device
from tests.support import get_error


def save_device(member, device):
    return member.put(f"/devices/{device['id']}", json=device)


def test_saved_devices_are_listed_by_name(member):
    rower = build_device(name="Rower", kind="rower", model=None, bleId=None, lastSeenAt=None)
    bike = build_device(name="Bike")
    save_device(member, rower)
    save_device(member, bike)

    assert member.get("/devices").json() == [bike, rower]


def test_saving_again_replaces_the_device(member):
    device = build_device()
    save_device(member, device)
    edited_device = device | {"name": "Ski trainer", "kind": "ski", "model": None}

    save_device(member, edited_device)

    assert member.get("/devices").json() == [edited_device]


def test_deletion_can_be_repeated(member):
    device = build_device()
    save_device(member, device)

    statuses = [member.delete(f"/devices/{device['id']}").status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert member.get("/devices").json() == []


def test_body_id_must_match_the_path(member):
    response = member.put(f"/devices/{uuid4()}", json=build_device())

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    "overrides", [{"name": ""}, {"name": "x" * 61}, {"model": "B94\x00"}, {"kind": "treadmill"}]
)
def test_invalid_device_is_refused(member, overrides):
    assert get_error(save_device(member, build_device(**overrides))) == (422, "invalid_request")
