{% extends "form.html" %}
{% import "fields.html" as fields %}

{% block fields %}
<div class="card stack">
  <div class="field-pair">
    {{ fields.labelled(form.model, hint="As the device reports it. Letter case doesn't matter.") }}
    {{ fields.labelled(form.title) }}
  </div>
  {{ fields.labelled(form.body, rows=20, hint="Leave a blank line between paragraphs. A short line on its own, with no full stop, becomes a heading.") }}
</div>
{% endblock %}
