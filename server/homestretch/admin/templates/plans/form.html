{% extends "form.html" %}
{% import "components.html" as ui %}
{% import "fields.html" as fields %}

{% macro workout_option(field, value, title, equipment, detail="") %}
<option value="{{ value }}" data-title="{{ title }}" data-detail="{{ detail }}" data-equipment="{{ equipment }}"{{ " selected" if value == field.data }}>
  {{- title }}{{ " · " ~ detail if detail -}}
</option>
{% endmacro %}

{% macro workout_select(field, label) %}
<select id="{{ field.id }}" name="{{ field.name }}" aria-label="{{ label }}"{% if field.errors %} aria-invalid="true" aria-describedby="{{ field.id }}-error"{% endif %}>
  {{ workout_option(field, "", "Rest", "") }}
  {% for equipment, equipment_label in labels.EQUIPMENT.items() %}
  <optgroup label="{{ equipment_label }}">
    {{ workout_option(field, equipment, labels.FREE_WORKOUTS[equipment], equipment) }}
    {% for class_id, item in screen.classes_by_id.items() if item.equipment == equipment %}
    {% set detail = labels.format_minutes(item.duration_sec) ~ " · " ~ (labels.LEVELS[item.level] if item.published else "Draft") %}
    {{ workout_option(field, class_id, item.title, equipment, detail) }}
    {% endfor %}
  </optgroup>
  {% endfor %}
</select>
{% endmacro %}

{% block scripts %}
{{ super() }}
<script type="module" src="{{ admin_path }}/static/js/plan-form.js"></script>
{% endblock %}

{% block fields %}
<section class="card stack" aria-labelledby="details-heading">
  <h2 id="details-heading">Details</h2>
  <div class="field-pair">
    {{ fields.labelled(form.title) }}
    {{ fields.labelled(form.goal) }}
  </div>
  {{ fields.labelled(form.description, rows=5) }}
</section>
{% endblock %}

{% block full_width_fields %}
<section class="card stack" aria-labelledby="schedule-heading">
  <header>
    <h2 id="schedule-heading">Schedule</h2>
    <p class="caption">Day 1 is the day after a member joins. Members who have already joined keep the schedule they started with.</p>
  </header>
  {% call(week) fields.row_list(form.weeks, "week", form.max_week_count) %}
  <div class="row week-row" role="group">
    <div class="week-header">
      <h3 data-row-label></h3>
      <div class="row-actions">
        {{ fields.row_button("duplicate", "week") }}
        {{ fields.row_button("remove", "week") }}
      </div>
    </div>
    {% for day in week.days %}
    {% set label = "Day " ~ loop.index %}
    <div class="day">
      <div class="day-picker">
        <div aria-hidden="true">
          <span class="label">{{ label }} {{ ui.icon("add") }}</span>
          <strong data-day-title></strong>
          <span class="caption" data-day-detail></span>
        </div>
        {{ workout_select(day.form.workout, label) }}
      </div>
      <div class="day-target" hidden>
        {{ fields.control(day.form.amount, aria_label=label ~ " target", inputmode="decimal") }}
        {{ fields.control(day.form.kind, aria_label=label ~ " unit") }}
      </div>
      {{ fields.error(day.form.workout) }}
      {{ fields.error(day.form.amount) }}
    </div>
    {% endfor %}
  </div>
  {% endcall %}
</section>
{% endblock %}
