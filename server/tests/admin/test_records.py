"""Behaviour that the three screens share."""

from functools import partial

import pytest

from tests.admin.support import build_class, find_published
from tests.support import run_concurrently

MARKUP = '"></textarea><img src=x>{{ 7 * 7 }}'
RECORDS = [("classes", "ski-sprints"), ("plans", "strong-start"), ("manuals", "hs-row-1")]

pytestmark = pytest.mark.usefixtures("catalogue")


def list_titles(editor, path):
    return editor.open(path).get_texts(".record h2")


def read_member_content(member):
    manual_text = member.get("/manuals/HS Bike 1").json()["bodyMarkdown"]
    return member.get("/classes").json(), member.get("/plans").json(), manual_text


def test_every_starter_record_passes_its_form_unchanged(editor, member):
    expected_content = read_member_content(member)

    for screen_name, _ in RECORDS:
        for link in editor.open(f"/{screen_name}").html.select(".record h2 a"):
            page = editor.open(link["href"].removeprefix("/admin")).publish()
            assert (page.status_code, page.errors) == (200, {}), link.text

    assert read_member_content(member) == expected_content


@pytest.mark.parametrize(
    ("path", "expected_titles"),
    [
        ("/classes?query=+SPRINTS++eight", ["Ski Sprints"]),
        ("/classes?query=elliptical", ["Easy Strides", "Stride Pyramid", "Summit Hike"]),
        ("/classes?query=ski+trainer+beginner", ["First Tracks"]),
        ("/plans?query=lose+fat", ["Lean and Lively"]),
        ("/classes?query=%25", []),
        ("/plans?query=10k%00", ["Row to 10K"]),
        ("/manuals?query=hs+scale", ["HS Scale 1 smart scale"]),
    ],
)
def test_search_matches_every_word_literally(editor, path, expected_titles):
    assert list_titles(editor, path) == expected_titles


def test_the_status_filter_separates_drafts(editor):
    editor.open("/classes/new").save_draft(build_class())

    assert list_titles(editor, "/classes?status=draft") == ["Hill Repeats"]
    assert "Hill Repeats" not in list_titles(editor, "/classes?status=published")


def test_the_list_unpublishes_and_publishes_and_keeps_its_search(editor, member):
    page = editor.open("/classes?query=eight+sprints").press_list_button("Unpublish Ski Sprints")
    assert find_published(member, "classes", "Ski Sprints") is None
    assert page.read_values("form.search")["query"] == "eight sprints"

    page.press_list_button("Publish Ski Sprints")
    assert find_published(member, "classes", "Ski Sprints")


@pytest.mark.parametrize(("screen_name", "slug"), RECORDS)
def test_a_stale_edit_is_refused_and_keeps_what_was_typed(editor, screen_name, slug):
    stale_page = editor.open_record(screen_name, slug)
    editor.open_record(screen_name, slug).publish({"title": "First"})

    page = stale_page.publish({"title": "Second"})

    assert page.status_code == 409
    assert page.read_values()["title"] == "Second"
    assert page.publish().status_code == 409
    assert editor.open_record(screen_name, slug).read_values()["title"] == "First"


def test_a_stale_list_cannot_publish_changes_it_has_not_shown(editor):
    form_page = editor.open("/classes/new").save_draft(build_class())
    stale_page = editor.open("/classes")
    form_page.save_draft({"description": "Unfinished"})

    assert stale_page.press_list_button("Publish Hill Repeats").status_code == 409


@pytest.mark.parametrize("is_new", [True, False])
def test_one_of_several_simultaneous_saves_wins(editor, is_new):
    page = editor.open("/classes/new") if is_new else editor.open_record("classes", "ski-sprints")
    changes = build_class(duration_sec="20:00")

    pages = run_concurrently(*[partial(page.publish, changes)] * 4)

    assert sorted(page.status_code for page in pages) == [200, 409, 409, 409]


@pytest.mark.parametrize(("screen_name", "slug"), RECORDS)
def test_markup_stays_text(editor, screen_name, slug):
    changes = dict.fromkeys(["title", "description", "body", "segments-0-title"], MARKUP)

    page = editor.open_record(screen_name, slug).publish(changes)

    assert page.read_values()["title"] == MARKUP
    assert MARKUP in list_titles(editor, f"/{screen_name}")
    for shown_page in (page, page.preview({}), editor.open("/plans/new")):
        assert shown_page.html.select("img") == []


@pytest.mark.parametrize("screen_name", ["classes", "plans", "manuals"])
def test_a_form_without_fields_gets_errors_and_a_preview(editor, screen_name):
    page = editor.open(f"/{screen_name}/new")
    changes = dict.fromkeys(page.read_values().keys() - {"csrf_token", "revision"})

    assert "title" in page.save_draft(changes).errors
    assert page.preview(changes).status_code == 200
