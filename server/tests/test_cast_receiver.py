import pytest
from bs4 import BeautifulSoup
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.cast import FRAMEWORK_URL


def list_asset_urls(response):
    page = BeautifulSoup(response.raise_for_status().text, "html.parser")
    return [tag.get("src") or tag["href"] for tag in page.select("script, link")]


def test_receiver_loads_only_the_cast_framework_from_another_host(client):
    asset_urls = list_asset_urls(client.get("/cast/"))

    assert [url for url in asset_urls if not url.startswith("/")] == [FRAMEWORK_URL]


def test_receiver_assets_need_no_sign_in(client):
    asset_urls = [url for url in list_asset_urls(client.get("/cast/")) if url.startswith("/")]

    assert {client.get(url, follow_redirects=False).status_code for url in asset_urls} == {200}


@pytest.mark.parametrize("path", ["/dev/cast", "/dev/cast/framework.js"])
def test_production_has_no_framework_stand_in(client, path):
    assert client.get(path).status_code == 404


def test_dev_receiver_loads_nothing_from_another_host(settings):
    with TestClient(create_dev_app(settings)) as dev_client:
        asset_urls = list_asset_urls(dev_client.get("/dev/cast"))

    assert "/dev/cast/framework.js" in asset_urls
    assert all(url.startswith("/") for url in asset_urls)
