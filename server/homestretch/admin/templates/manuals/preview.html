<article class="phone" tabindex="0" aria-label="The manual on a phone">
  <p class="label">Manual</p>
  <h2>{{ form.title.data or "Untitled manual" }}</h2>
  {% for section in form.sections %}
  <div class="card">
    {% if section.heading %}
    <h3>{{ section.heading }}</h3>
    {% endif %}
    {% for paragraph in section.paragraphs %}
    <p>{{ paragraph }}</p>
    {% endfor %}
  </div>
  {% else %}
  <p class="caption">The text appears here as you type.</p>
  {% endfor %}
</article>
