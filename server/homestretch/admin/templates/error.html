{% extends "base.html" %}
{% import "components.html" as ui %}
{% set heading, text = {
  403: ("This page has expired", "Go back, reload the page and try again."),
  404: ("There's no page here", "The link may be out of date."),
  503: ("The server is unavailable", "Wait a minute, then reload this page to try again."),
}.get(status_code, ("Something went wrong", "Nothing was saved. Go back and try again.")) %}

{% block title %}{{ heading }}{% endblock %}

{% block main %}
<div class="state">
  {{ ui.icon("alert") }}
  <h1>{{ heading }}</h1>
  <p>{{ text }}</p>
  <a class="button" href="{{ admin_path }}/classes">Go to classes</a>
</div>
{% endblock %}
