{% extends "base.html" %}
{% import "components.html" as ui %}
{% set list_path = admin_path ~ "/" ~ screen.name %}
{% set is_published = row is not none and row.published %}

{% block title %}{{ row.title if row else "New " ~ screen.noun }}{% endblock %}

{% block scripts %}
<script type="module" src="{{ admin_path }}/static/js/form.js"></script>
{% endblock %}

{% block main %}
<form class="editor" method="post" action="{{ list_path }}/{{ record_id }}" novalidate autocomplete="off"
      data-preview-url="{{ list_path }}/preview"{{ " data-unsaved" if error }}>
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  <input type="hidden" name="revision" value="{{ revision }}">
  <div class="editor-header">
    <div class="page-header">
      <a class="icon-button filled" href="{{ list_path }}" aria-label="Back to {{ screen.name }}">{{ ui.icon("back") }}</a>
      <div class="editor-title">
        <h1>{{ self.title() }}</h1>
        {{ ui.status(is_published) }}
        <span class="caption unsaved-note">· Unsaved changes</span>
      </div>
      {# Enter presses the first button, which never changes what is published. #}
      <div class="actions">
        {% if is_published %}
        <button class="button primary" name="published" value="true">Save changes</button>
        <button class="button" name="published" value="false">Unpublish</button>
        {% else %}
        <button class="button" name="published" value="false">Save draft</button>
        <button class="button primary" name="published" value="true">Publish</button>
        {% endif %}
      </div>
    </div>
    {% if error %}
    {% call ui.error_banner(error) %}
    {% if is_stale and row %}
    <a href="{{ list_path }}/{{ row.id }}" target="_blank">Open the latest version in a new tab</a> and copy your changes into it.
    {% endif %}
    {% endcall %}
    {% elif request.query_params.get("notice") == "saved" %}
    {{ ui.success_banner("Saved. Members can see this " ~ screen.noun ~ "." if is_published else "Saved as a draft. Members can't see it.") }}
    {% endif %}
    <div data-connection-warning hidden>
      {% call ui.error_banner("The server isn't answering, or you were signed out. Keep this page open.") %}
      <a href="{{ list_path }}" target="_blank">Check in a new tab</a>, then save here.
      {% endcall %}
    </div>
  </div>
  <div class="editor-columns">
    <div class="stack">{% block fields %}{% endblock %}</div>
    <aside aria-label="Preview" data-preview>{% include screen.name ~ "/preview.html" %}</aside>
  </div>
  {% block full_width_fields %}{% endblock %}
</form>
{% endblock %}
