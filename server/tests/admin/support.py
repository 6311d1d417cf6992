"""Reads and submits admin pages as a browser without JavaScript would."""

from functools import cached_property

from bs4 import BeautifulSoup

from homestretch.content.catalogue import derive_record_id


def read_control_value(control):
    if control.name == "textarea":
        return control.text.removeprefix("\r").removeprefix("\n")
    if control.name == "select":
        return (control.find(selected=True) or control.option)["value"]
    return control.get("value", "")


class Page:
    def __init__(self, client, response):
        self.client = client
        self.response = response
        self.status_code = response.status_code
        self.path = response.url.path

    @cached_property
    def html(self):
        html = BeautifulSoup(self.response.text, "html.parser")
        for element in [*html("template"), *html(attrs={"data-connection-warning": True})]:
            element.decompose()
        return html

    def get_texts(self, selector):
        return [" ".join(element.text.split()) for element in self.html.select(selector)]

    @property
    def banner(self):
        return " ".join(self.get_texts(".banner"))

    @property
    def errors(self):
        """The error messages by field name."""
        return {
            element["id"].removesuffix("-error"): element.text
            for element in self.html.select(".error[id]")
        }

    def read_values(self, selector="main form"):
        values = {}
        form = self.html.select_one(selector)
        for control in form.find_all(["input", "select", "textarea"], {"name": True}):
            if control.get("type") not in ("checkbox", "radio"):
                values[control["name"]] = read_control_value(control)
            elif control.has_attr("checked"):
                values.setdefault(control["name"], []).append(control["value"])
        return values

    def submit(self, changes=None, selector="main form", url=None):
        """A change to None leaves the field out."""
        values = self.read_values(selector) | (changes or {})
        data = {name: value for name, value in values.items() if value is not None}
        url = url or self.html.select_one(selector)["action"]
        return Page(self.client, self.client.post(url, data=data))

    def save_draft(self, changes=None):
        return self.submit((changes or {}) | {"published": "false"})

    def publish(self, changes=None):
        return self.submit((changes or {}) | {"published": "true"})

    def preview(self, changes):
        return self.submit(changes, url=self.html.select_one("main form")["data-preview-url"])

    def press_list_button(self, label):
        selector = f'form:has(button[aria-label="{label}"])'
        published = self.html.select_one(f"{selector} button")["value"]
        return self.submit({"published": published}, selector)


class Browser:
    def __init__(self, client):
        self.client = client

    def open(self, path):
        return Page(self.client, self.client.get(f"/admin{path}"))

    def open_record(self, screen_name, slug):
        return self.open(f"/{screen_name}/{derive_record_id(screen_name, slug)}")

    def request_code(self, email):
        return self.open("/sign-in").submit({"email": email})


def build_rows(list_name, *rows):
    return {
        f"{list_name}-{index}-{name}": value
        for index, row in enumerate(rows)
        for name, value in row.items()
    }


def build_class(**overrides):
    return {
        "title": "Hill Repeats",
        "description": "Up and down.",
        "duration_sec": "10:00",
        "goals": ["endurance"],
    } | overrides


def find_published(member, screen_name, title):
    items = member.get(f"/{screen_name}").json()
    return next((item for item in items if item["title"] == title), None)
