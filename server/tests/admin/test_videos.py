import asyncio
import os
from datetime import timedelta

import pytest

from dev.content import SAMPLE_VIDEO_PATH
from homestretch.classes.videos import store_video
from tests.admin.support import build_class, find_published

VIDEO = SAMPLE_VIDEO_PATH.read_bytes()
UPLOAD_PATH = "/admin/uploads/videos"
MAX_VIDEO_SIZE_BYTES = 10_000_000


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"max_video_size_mb": 10})


@pytest.fixture
def video_directory(settings):
    return settings.data_directory / "videos"


def upload_video(browser, content=VIDEO):
    headers = {"X-CSRF-Token": browser.open("/sign-in").read_values()["csrf_token"]}
    return browser.client.post(UPLOAD_PATH, content=content, headers=headers)


def publish_class_with_video(editor, file_name):
    return editor.open("/classes/new").publish(build_class(video_file_name=file_name))


def test_members_get_the_uploaded_video(editor, member, client):
    publish_class_with_video(editor, upload_video(editor).json()["fileName"])

    response = client.get(find_published(member, "classes", "Hill Repeats")["videoUrl"])

    assert (response.headers["Content-Type"], response.content) == ("video/mp4", VIDEO)


def test_a_video_may_exceed_the_body_limit_of_other_routes(editor, video_directory):
    file_name = upload_video(editor, VIDEO.ljust(MAX_VIDEO_SIZE_BYTES)).json()["fileName"]

    assert (video_directory / file_name).stat().st_size == MAX_VIDEO_SIZE_BYTES


@pytest.mark.parametrize("is_chunked", [False, True])
def test_an_oversized_video_is_refused(editor, video_directory, is_chunked):
    content = VIDEO.ljust(MAX_VIDEO_SIZE_BYTES + 1)

    assert upload_video(editor, iter([content]) if is_chunked else content).status_code == 413
    assert list(video_directory.iterdir()) == []


@pytest.mark.parametrize("content", [b"", b"<html>not a video</html>", b"\0\0\0\x18ftypheic\0\0"])
def test_another_file_type_is_refused(editor, video_directory, content):
    assert upload_video(editor, content).status_code == 415
    assert list(video_directory.iterdir()) == []


def test_an_interrupted_upload_leaves_no_file(settings, video_directory):
    async def generate_chunks():
        yield VIDEO[:5]
        yield VIDEO[5:1000]
        raise ConnectionResetError

    with pytest.raises(ConnectionResetError):
        asyncio.run(store_video(settings, generate_chunks()))

    assert list(video_directory.iterdir()) == []


def test_a_member_cannot_upload(browser, member):
    browser.client.cookies.set("admin_token", member.token)

    assert upload_video(browser).status_code == 401


def test_an_upload_needs_the_csrf_token(editor):
    assert editor.client.post(UPLOAD_PATH, content=VIDEO).status_code == 403


@pytest.mark.parametrize("file_name", [f"{'0' * 32}.mp4", "../private.mp4"])
def test_a_class_refers_only_to_an_uploaded_video(editor, settings, file_name):
    (settings.data_directory / "private.mp4").write_bytes(VIDEO)

    page = publish_class_with_video(editor, file_name)

    assert page.get_texts(".error") == ["This video is no longer on the server. Upload it again."]


def test_an_upload_deletes_only_old_unused_videos(editor, video_directory, clock):
    used, unused, recent = (upload_video(editor).json()["fileName"] for _ in range(3))
    publish_class_with_video(editor, used)
    for file_name, age_hours in [(used, 25), (unused, 25), (recent, 23)]:
        timestamp = (clock.now() - timedelta(hours=age_hours)).timestamp()
        os.utime(video_directory / file_name, (timestamp, timestamp))

    latest = upload_video(editor).json()["fileName"]

    assert {path.name for path in video_directory.iterdir()} == {used, recent, latest}
