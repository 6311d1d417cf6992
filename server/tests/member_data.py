"""Fills and inspects every table that holds a member's data."""

from dataclasses import dataclass
from uuid import uuid4

from homestretch.exports.jobs import build_export
from homestretch.tables import metadata
from tests.factories import build_body_record, build_device, build_enrollment, build_workout


@dataclass
class MemberData:
    device: dict
    workout: dict
    body_record: dict
    enrollment: dict
    export: dict


def populate_member(member, engine, settings, clock):
    """Give `member` at least one row in every member table, and an export file."""
    device, workout, body_record = (
        build_device(),
        build_workout(duration_sec=60),
        build_body_record(),
    )
    enrollment = build_enrollment()
    identity = {"provider": "apple", "identityToken": member.email, "nonce": "nonce"}
    for method, path, body in [
        ("PUT", f"/devices/{device['id']}", device),
        ("POST", "/sessions", workout),
        ("POST", "/body-records", body_record),
        ("POST", "/enrollments", enrollment),
        ("DELETE", f"/body-records/{uuid4()}", None),
        ("PUT", "/me/push-token", {"token": uuid4().hex, "platform": "ios"}),
        ("POST", "/auth/platform", identity),
        ("POST", "/auth/email/request", {"email": member.email}),
        ("POST", "/me/export", None),
    ]:
        member.request(method, path, json=body).raise_for_status()
    build_export(engine, settings, clock, member.id)
    return MemberData(device, workout, body_record, enrollment, member.get("/me/export").json())


def is_member_table(table):
    """A member table has an email or user id column, or refers to another member table."""
    return bool({"email", "user_id"} & set(table.c.keys())) or any(
        is_member_table(foreign_key.column.table) for foreign_key in table.foreign_keys
    )


MEMBER_TABLE_NAMES = {name for name, table in metadata.tables.items() if is_member_table(table)}


def dump_tables(engine):
    """Return every row of the database as text, by table name."""
    with engine.connect() as connection:
        return {
            name: {repr(row._asdict()) for row in connection.execute(table.select())}
            for name, table in metadata.tables.items()
        }


def list_files(directory):
    return {path for path in directory.rglob("*") if path.is_file()}
