{% extends "list.html" %}
{% import "components.html" as ui %}

{% block summary %}
{{ ui.icon(row.equipment) }}
<p class="caption">
  {{ labels.EQUIPMENT[row.equipment] }} · {{ labels.format_minutes(row.duration_sec) }} · {{ labels.LEVELS[row.level] }}
  {{ "· Video" if row.video_url }}
</p>
{{ ui.profile(screen.compute_row_profile(row)) }}
{% endblock %}
