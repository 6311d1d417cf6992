{% extends "base.html" %}
{% import "components.html" as ui %}
{% set list_path = admin_path ~ "/" ~ screen.name %}
{% set notices = {"published": "Published. Members can see it now.", "unpublished": "Unpublished. Members no longer see it."} %}

{% block title %}{{ screen.name | capitalize }}{% endblock %}

{% block main %}
<div class="page-header">
  <h1>{{ screen.name | capitalize }} <span class="count">{{ rows | length }}</span></h1>
  <a class="button primary" href="{{ list_path }}/new">{{ ui.icon("add") }} New {{ screen.noun }}</a>
</div>

<div class="toolbar">
  <form class="search" role="search" action="{{ list_path }}">
    {{ ui.icon("search") }}
    <input type="search" name="query" value="{{ list_filter.query }}" placeholder="Search {{ screen.name }}" aria-label="Search {{ screen.name }}">
    <input type="hidden" name="status" value="{{ list_filter.status }}">
  </form>
  <nav class="segmented" aria-label="Status">
    {% for status, text in [("", "All"), ("published", "Published"), ("draft", "Drafts")] %}
    <a href="{{ list_path }}?{{ {'query': list_filter.query, 'status': status} | urlencode }}"{% if status == list_filter.status %} aria-current="true"{% endif %}>{{ text }}</a>
    {% endfor %}
  </nav>
</div>

{% if error %}
{{ ui.error_banner(error) }}
{% elif request.query_params.get("notice") in notices %}
{{ ui.success_banner(notices[request.query_params["notice"]]) }}
{% endif %}

{% if rows %}
<ul class="card-grid">
  {% for row in rows %}
  <li class="card record"{% if row.equipment is defined %} data-equipment="{{ row.equipment }}"{% endif %}>
    <h2><a href="{{ list_path }}/{{ row.id }}">{{ row.title }}</a></h2>
    {% block summary scoped %}{% endblock %}
    <form method="post" action="{{ list_path }}/{{ row.id }}/publication?{{ list_filter.model_dump() | urlencode }}">
      <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
      <input type="hidden" name="revision" value="{{ row.revision }}">
      {{ ui.status(row.published) }}
      {% set action = "Unpublish" if row.published else "Publish" %}
      <button class="button small quiet" name="published" value="{{ not row.published }}" aria-label="{{ action }} {{ row.title }}">{{ action }}</button>
    </form>
  </li>
  {% endfor %}
</ul>
{% elif list_filter.query or list_filter.status %}
<div class="state">
  {{ ui.icon("search") }}
  <h2>No {{ screen.name }} match</h2>
  <p>Try fewer words, or look at all {{ screen.name }}.</p>
  <a class="button" href="{{ list_path }}">Show all {{ screen.name }}</a>
</div>
{% else %}
<div class="state">
  {{ ui.icon(screen.name) }}
  <h2>No {{ screen.name }} yet</h2>
  <p>Members see a {{ screen.noun }} as soon as you publish it.</p>
  <a class="button" href="{{ list_path }}/new">Write the first {{ screen.noun }}</a>
</div>
{% endif %}
{% endblock %}
