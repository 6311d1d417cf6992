{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="{{ admin_path }}/static/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{% macro status(published) -%}
<span class="status{{ ' published' if published }}">{{ "Published" if published else "Draft" }}</span>
{%- endmacro %}

{% macro success_banner(text) %}
<p class="banner success" role="status">{{ icon("check") }} <span>{{ text }}</span></p>
{% endmacro %}

{% macro error_banner(error) %}
<p class="banner danger" role="alert">{{ icon("alert") }} <span>{{ error }} {{ caller() if caller is defined }}</span></p>
{% endmacro %}

{% macro profile(bars) %}
<svg class="profile" aria-hidden="true">
  {% for bar in bars %}
  {% set height = 12 + 88 * bar.intensity %}
  <rect x="{{ (100 * bar.start) | round(2) }}%" y="{{ (100 - height) | round(2) }}%"
        width="{{ [100 * bar.width - 0.7, 70 * bar.width] | max | round(2) }}%" height="{{ height | round(2) }}%"
        rx="{{ [5, 150 * bar.width] | min | round(1) }}" opacity="{{ [1, 0.3 + 0.8 * bar.intensity] | min | round(2) }}">
    <title>{{ bar.segment.start_sec | duration }} {{ bar.segment.exercise or bar.segment.title }}</title>
  </rect>
  {% endfor %}
</svg>
{% endmacro %}

{% macro mix(plan_mix) %}
<div class="mix">
  <div class="mix-calendar" aria-hidden="true">
    {% for week in plan_mix.weeks %}
    <div>
      {% for equipment in week %}
      <span{% if equipment %} data-equipment="{{ equipment }}"{% endif %}></span>
      {% endfor %}
    </div>
    {% endfor %}
  </div>
  <dl class="metrics">
    <div><dt class="label">Cardio</dt><dd>{{ plan_mix.cardio_count }}</dd></div>
    <div><dt class="label">Strength</dt><dd data-equipment="dumbbell">{{ plan_mix.strength_count }}</dd></div>
    <div><dt class="label">Workouts</dt><dd>{{ plan_mix.workout_count }}</dd></div>
  </dl>
</div>
{% endmacro %}
