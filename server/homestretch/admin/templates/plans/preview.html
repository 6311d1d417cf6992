{% import "components.html" as ui %}
<div class="card record cover">
  <p class="label">Preview</p>
  <h2>{{ form.title.data or "Untitled plan" }}</h2>
  <p class="caption">{{ labels.format_count(form.weeks | length, "week") }} · {{ labels.GOALS.get(form.goal.data) }}</p>
  {{ ui.mix(screen.compute_mix(form)) }}
  {% if form.description.data %}
  <p class="description">{{ form.description.data }}</p>
  {% endif %}
</div>
