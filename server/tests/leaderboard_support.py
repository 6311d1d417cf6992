from datetime import UTC, datetime, timedelta

from homestretch.content.catalogue import derive_record_id
from tests.factories import build_workout

# The Monday of the week that contains `INITIAL_TIME`.
WEEK_START = datetime(2026, 3, 9, tzinfo=UTC)
# A 10-minute bike class of the starter catalogue.
CLASS_ID = derive_record_id("classes", "first-ride")
CLASS_BOARD_ID = f"class-{CLASS_ID}"
SEASON_BOARD_ID = f"season-{CLASS_ID}"


def upload_workout(member, hour=0, **overrides):
    """Upload a workout that starts `hour` hours after `WEEK_START`, and return it."""
    workout = build_workout(WEEK_START + timedelta(hours=hour), **overrides)
    member.post("/sessions", json=workout).raise_for_status()
    return workout


def build_power_samples(power_w, duration_sec=600):
    return [{"t": t, "power": power_w} for t in range(duration_sec)]


def upload_class_workout(member, hour=0, power_w=150, duration_sec=600, **overrides):
    fields = {"classId": str(CLASS_ID), "samples": build_power_samples(power_w, duration_sec)}
    return upload_workout(member, hour, duration_sec=duration_sec, **(fields | overrides))


def get_board(member, board_id="distance"):
    return member.get(f"/leaderboards/{board_id}").raise_for_status().json()


def get_own_value(member, board_id="distance"):
    return get_board(member, board_id)["ownEntry"]["value"]


def list_ranking(member, board_id="distance"):
    entries = get_board(member, board_id)["entries"]
    return [(entry["rank"], entry["displayName"], entry["value"]) for entry in entries]
