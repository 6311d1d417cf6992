import pytest

MANUAL = {"model": "RX/5 Pro", "title": "RX/5 rower", "body": "Care\r\n \r\nWipe the rail.\r\n"}


@pytest.fixture
def form(editor):
    return editor.open("/manuals/new")


def test_a_published_manual_reaches_members_with_plain_line_ends(form, member):
    form.publish(MANUAL)

    assert member.get("/manuals/rx/5 pro").json()["bodyMarkdown"] == "Care\n\nWipe the rail."


def test_an_edit_changes_the_update_time(form, member, clock):
    page = form.publish(MANUAL)
    clock.advance(days=1)

    page.publish({"body": "Dry the rail."})

    assert member.get("/manuals/RX/5 Pro").json()["updatedAt"] == "2026-03-12T12:00:00Z"


def test_a_model_has_one_manual(editor, form):
    form.save_draft(MANUAL)

    page = editor.open("/manuals/new").save_draft(MANUAL | {"model": " rx/5  PRO"})

    assert page.errors == {"model": "This model already has a manual: “RX/5 rower”."}


@pytest.mark.parametrize(
    ("body", "expected_headings"),
    [
        ("Care\n\nWipe it.", ["Care"]),
        ("Wipe it.\r\n\r\n\r\nSafety\r\n\r\nTake care.", ["Safety"]),
        ("(It is normal.)\n\nRestart it.", []),
        ("Stuck?\n\nRestart it.", []),
        ("Care\nWipe it\n\nDry it.", []),
        ("Wipe it.\n\nThe end", []),
        (f"{'long ' * 20}line\n\nText.", []),
    ],
)
def test_the_preview_shows_short_unpunctuated_lines_as_headings(form, body, expected_headings):
    assert form.preview({"body": body}).get_texts("h3") == expected_headings


def test_a_text_of_over_a_megabyte_gets_its_error_and_is_kept(form):
    body = "x" * 1_100_000

    page = form.publish(MANUAL | {"body": body})

    assert page.errors == {"body": "Use at most 50,000 characters."}
    assert page.read_values()["body"] == body
