{% import "components.html" as ui %}
{% set bars = screen.compute_form_profile(form) %}
{% set duration_sec = form.duration_sec.data or 0 %}
<div class="card record cover" data-equipment="{{ form.equipment.data }}">
  <p class="label">Preview</p>
  <h2>{{ form.title.data or "Untitled class" }}</h2>
  {{ ui.icon(form.equipment.data) }}
  <p class="caption">
    {{ labels.EQUIPMENT.get(form.equipment.data) }} · {{ labels.format_minutes(duration_sec) ~ " ·" if duration_sec }}
    {{ labels.LEVELS.get(form.level.data) }}
  </p>
  {% if bars %}
  {{ ui.profile(bars) }}
  <p class="axis"><span>0:00</span><span>{{ (duration_sec // 2) | duration }}</span><span>{{ duration_sec | duration }}</span></p>
  {% else %}
  <p class="profile placeholder caption">Enter the length to see the profile.</p>
  {% endif %}
  <dl class="metrics">
    <div><dt class="label">Length</dt><dd>{{ duration_sec | duration }}</dd></div>
    <div><dt class="label">Segments</dt><dd>{{ bars | length }}</dd></div>
    {% if form.is_strength %}
    <div><dt class="label">Reps</dt><dd>{{ bars | map(attribute="segment.target_reps") | select | sum }}</dd></div>
    {% endif %}
  </dl>
  {% if form.description.data %}
  <p class="description">{{ form.description.data }}</p>
  {% endif %}
</div>
