from tests.factories import build_workout


def omit_samples(upload):
    return {name: value for name, value in upload.items() if name != "samples"}


def test_upload_is_read_back_unchanged(member):
    upload = build_workout(
        pauseIntervals=[{"startedAt": "2026-03-11T10:01:00Z", "endedAt": "2026-03-11T10:02:00Z"}],
        strengthSets=[{"exercise": "Curl", "reps": 10, "loadKg": 12.5}],
        best20MinPowerW=180.5,
    )

    assert member.post("/sessions", json=upload).json() == omit_samples(upload)
    assert member.get(f"/sessions/{upload['id']}").json() == omit_samples(upload)
    assert member.get("/sessions").json()["items"] == [omit_samples(upload)]
    assert member.get("/sessions/changes").json()["items"] == [omit_samples(upload)]
    assert member.get(f"/sessions/{upload['id']}/samples").json() == upload["samples"]
