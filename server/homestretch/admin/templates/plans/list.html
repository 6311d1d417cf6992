{% extends "list.html" %}
{% import "components.html" as ui %}

{% block summary %}
<p class="caption">{{ labels.format_count(row.weeks, "week") }} · {{ labels.GOALS[row.goal] }}</p>
{{ ui.mix(screen.compute_mix(screen.load_form(row))) }}
{% endblock %}
