<article class="phone" tabindex="0" aria-label="The manual on a phone">
  <p class="label">{{ form.model.data or "Model" }}</p>
  <h3>{{ form.title.data or "Untitled manual" }}</h3>
  {% for block in form.split_body() %}
  {% if block.is_heading %}
  <h4>{{ block.text }}</h4>
  {% else %}
  <p>{{ block.text }}</p>
  {% endif %}
  {% else %}
  <p class="caption">The text appears here as you type.</p>
  {% endfor %}
</article>
