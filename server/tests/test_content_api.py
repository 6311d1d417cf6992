import pytest

from homestretch.classes.models import ClassRow
from homestretch.content.catalogue import derive_record_id
from homestretch.manuals.models import ManualRow
from homestretch.plans.models import PlanRow
from tests.support import get_error

pytestmark = pytest.mark.usefixtures("catalogue")


def test_a_class_lists_its_segments_with_every_nullable_field(member):
    [item] = [item for item in member.get("/classes").json() if item["title"] == "First Ride"]

    assert item["videoUrl"] is None
    assert item["segments"][1] == {
        "startSec": 150,
        "title": "Find your rhythm",
        "targetCadence": 80,
        "targetResistance": 25,
        "targetReps": None,
        "exercise": None,
    }


@pytest.mark.parametrize(
    ("table", "name", "slug"),
    [(ClassRow, "classes", "ski-sprints"), (PlanRow, "plans", "strong-start")],
)
def test_a_draft_is_not_listed(member, db_session, table, name, slug):
    record_id = derive_record_id(name, slug)
    assert str(record_id) in member.get(f"/{name}").text

    db_session.get(table, record_id).published = False
    db_session.commit()

    assert str(record_id) not in member.get(f"/{name}").text


@pytest.mark.parametrize(
    "model", ["HS Bike 1", "hs bike 1", "%20HS%20%20BIKE%201%00%00", "\ufeffHS\u00a0Bike 1\u200b"]
)
def test_a_manual_is_found_regardless_of_case_and_padding(member, model):
    assert member.get(f"/manuals/{model}").json()["model"] == "HS Bike 1"


@pytest.mark.parametrize("model", ["RX/5 Pro", "RX%2F5%20Pro"])
def test_a_model_may_contain_a_slash(member, db_session, model):
    row = db_session.get(ManualRow, derive_record_id("manuals", "hs-row-1"))
    row.sqlmodel_update({"model": "RX/5 Pro", "model_key": "rx/5 pro"})
    db_session.commit()

    assert member.get(f"/manuals/{model}").json()["model"] == "RX/5 Pro"


def test_a_model_without_a_manual_is_not_found(member):
    assert get_error(member.get("/manuals/HS Pulse 1")) == (404, "not_found")


def test_a_draft_manual_is_not_found(member, db_session):
    db_session.get(ManualRow, derive_record_id("manuals", "hs-row-1")).published = False
    db_session.commit()

    assert get_error(member.get("/manuals/HS Row 1")) == (404, "not_found")
