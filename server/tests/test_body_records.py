import pytest

from tests.factories import build_body_record
from tests.support import get_error


@pytest.mark.parametrize(
    "overrides",
    [
        {},
        {"weightKg": 10},
        {"weightKg": 250},
        {"source": "manual", "bodyFatPct": None, "muscleKg": None, "waterPct": None},
    ],
)
def test_record_is_read_back_unchanged(member, overrides):
    record = build_body_record(**overrides)

    assert member.post("/body-records", json=record).json() == record
    assert member.get("/body-records").json() == {"items": [record], "nextCursor": None}


@pytest.mark.parametrize("overrides", [{"weightKg": 9.98}, {"weightKg": 250.1}, {"waterPct": 101}])
def test_value_out_of_range_is_refused(member, overrides):
    response = member.post("/body-records", json=build_body_record(**overrides))

    assert get_error(response) == (422, "invalid_request")
