import re
from uuid import uuid4

import pytest

from tests.factories import build_profile
from tests.member_data import dump_tables, populate_member
from tests.operations import OPENAPI_DOCUMENT, OPERATIONS
from tests.support import get_error

PUBLIC_OPERATIONS = {
    ("GET", "/health"),
    ("GET", "/auth/providers"),
    ("POST", "/auth/email/request"),
    ("POST", "/auth/email/verify"),
    ("POST", "/auth/platform"),
}
PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if operation not in PUBLIC_OPERATIONS]

# A new path parameter or request schema raises KeyError below until it is listed here.
RECORD_NAME_BY_PATH_PARAMETER = {
    "device_id": "device",
    "session_id": "workout",
    "record_id": "body_record",
    "export_id": "export",
}
SHARED_PATH_VALUES = {"model": "B94", "board_id": "distance"}
RECORD_NAME_BY_SCHEMA = {
    "Device": "device",
    "WorkoutSessionUpload": "workout",
    "BodyRecord": "body_record",
    "EnrollmentUpload": "enrollment",
}
BODIES_WITHOUT_ID = {
    "Profile": build_profile(displayName="Robin"),
    "PushToken": {"token": "another-phone", "platform": "android"},
}


def get_request_schema_name(method, path):
    request_body = OPENAPI_DOCUMENT["paths"][path][method.lower()].get("requestBody")
    if request_body is None:
        return None
    return request_body["content"]["application/json"]["schema"]["$ref"].rpartition("/")[2]


def refers_to_record(method, path):
    return get_request_schema_name(method, path) in RECORD_NAME_BY_SCHEMA or any(
        f"{{{name}}}" in path for name in RECORD_NAME_BY_PATH_PARAMETER
    )


def send_request_for_records(member, method, path, data):
    """Send the operation as `member`, with the ids in `data` wherever it takes an id."""
    records = vars(data)
    path_values = SHARED_PATH_VALUES | {
        parameter: records[name]["id"] for parameter, name in RECORD_NAME_BY_PATH_PARAMETER.items()
    }
    bodies = {None: None} | BODIES_WITHOUT_ID
    bodies |= {schema: records[name] for schema, name in RECORD_NAME_BY_SCHEMA.items()}
    body = bodies[get_request_schema_name(method, path)]
    return member.request(method, path.format_map(path_values), json=body)


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_operation_requires_a_valid_token(client, create_member, method, path):
    member = create_member(has_profile=False)
    url = re.sub(r"\{\w+\}", str(uuid4()), path)
    member.post("/auth/sign-out")

    assert get_error(client.request(method, url)) == (401, "unauthorized")
    assert get_error(member.request(method, url)) == (401, "unauthorized")


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_operation_cannot_read_or_change_the_data_of_another_member(
    member, create_member, engine, settings, clock, method, path
):
    data = populate_member(member, engine, settings, clock)
    rows_before = dump_tables(engine)

    response = send_request_for_records(create_member(), method, path, data)

    if refers_to_record(method, path):
        assert get_error(response) == (404, "not_found")
    else:
        markers = [member.email, str(member.id), *(record["id"] for record in vars(data).values())]
        assert [marker for marker in markers if marker in response.text] == []
    rows_after = dump_tables(engine)
    assert [name for name, rows in rows_before.items() if not rows <= rows_after[name]] == []


def test_export_file_is_not_reachable_through_the_public_directory(
    member, client, engine, settings, clock
):
    populate_member(member, engine, settings, clock)

    for prefix in ("/exports", "/videos", "/videos/%2e%2e/exports"):
        assert client.get(f"{prefix}/{member.id}.zip").status_code == 404
