{% extends "list.html" %}
{% import "components.html" as ui %}

{% block summary %}
{{ ui.icon("manuals") }}
<p class="caption">{{ row.model }} · Updated {{ row.updated_at.day }} {{ row.updated_at.strftime("%b %Y") }}</p>
<p class="description">
  {{- screen.load_form(row).sections | map(attribute="paragraphs") | select | first | first | truncate(130) -}}
</p>
{% endblock %}
