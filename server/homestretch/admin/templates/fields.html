{% from "components.html" import icon %}

{% macro control(field) -%}
{% if field.errors %}
{{ field(aria_invalid="true", aria_describedby=field.id ~ "-error", **kwargs) }}
{% else %}
{{ field(**kwargs) }}
{% endif %}
{%- endmacro %}

{# The errors of a list field also hold one dictionary per row, which the rows show. #}
{% macro error(field) %}
{% set message = field.errors | select("string") | first | default %}
{% if message %}
<p class="error" id="{{ field.id }}-error" tabindex="-1">{{ message }}</p>
{% endif %}
{% endmacro %}

{% macro labelled(field, hint=None, class="") %}
<div class="field {{ class }}">
  {{ field.label }}
  {{ control(field, **kwargs) }}
  {{ error(field) }}
  {% if hint and not field.errors %}
  <p class="caption">{{ hint }}</p>
  {% endif %}
</div>
{% endmacro %}

{# A field in a row of narrow columns, whose errors `row_errors` shows under the whole row. #}
{% macro cell(field, class="") %}
<div class="field {{ class }}">
  {{ field.label }}
  {{ control(field, **kwargs) }}
</div>
{% endmacro %}

{% macro row_errors(row_form) %}
{% for field in row_form %}{{ error(field) }}{% endfor %}
{% endmacro %}

{% macro chips(field, input_type) %}
<fieldset class="field">
  <legend>{{ field.label.text }}</legend>
  <div class="chips">
    {% for choice in field.iter_choices() %}
    <label class="chip"{% if input_type == "radio" %} data-equipment="{{ choice.value }}"{% endif %}>
      <input type="{{ input_type }}" name="{{ field.name }}" value="{{ choice.value }}"{{ " checked" if choice.selected }}>
      {{ icon(choice.value if input_type == "radio" else "check") }} {{ choice.label }}
    </label>
    {% endfor %}
  </div>
  {{ error(field) }}
</fieldset>
{% endmacro %}

{% macro row_button(action, noun) %}
<button type="button" class="icon-button" data-action="{{ action }}" title="{{ action | capitalize }} {{ noun }}" aria-label="{{ action | capitalize }} {{ noun }}">
  {{ icon(action) }}
</button>
{% endmacro %}

{# Renders the caller once per entry of a list field, and once more as the template of new rows. #}
{% macro row_list(field, noun, max_count, min_count=1) %}
<div class="row-list" data-row-list="{{ field.name }}" data-noun="{{ noun | capitalize }}" data-min-count="{{ min_count }}" data-max-count="{{ max_count }}">
  {{ error(field) }}
  <div data-rows>
    {% for entry in field %}{{ caller(entry.form) }}{% endfor %}
  </div>
  <template>{{ caller(field.append_entry({}).form) }}</template>
  {% set _ = field.pop_entry() %}
  <button type="button" class="button small" data-action="add">{{ icon("add") }} Add {{ noun }}</button>
</div>
{% endmacro %}
