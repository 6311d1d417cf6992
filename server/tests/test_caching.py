import pytest

from tests.factories import build_workout


@pytest.mark.parametrize("path", ["/me", "/sessions/{id}/samples", "/admin/sign-in"])
def test_response_with_member_data_is_not_stored(member, path):
    workout = build_workout(duration_sec=60)
    member.post("/sessions", json=workout)

    assert member.get(path.format_map(workout)).headers["Cache-Control"] == "no-store"


def test_static_file_is_revalidated_so_that_an_upgrade_reaches_editors(client):
    assert client.get("/admin/static/js/form.js").headers["Cache-Control"] == "no-cache"
