{% import "components.html" as ui %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} · Homestretch admin</title>
  <link rel="icon" href="{{ admin_path }}/static/favicon.svg">
  {% for name in ["theme", "layout", "controls", "cards", "editors", "plan-grid"] %}
  <link rel="stylesheet" href="{{ admin_path }}/static/css/{{ name }}.css">
  {% endfor %}
  {% block scripts %}{% endblock %}
</head>
<body>
  <a class="skip-link button primary" href="#main">Skip to content</a>
  <header class="top-bar">
    <a class="brand" href="{{ admin_path }}/classes">{{ ui.icon("logo") }} Homestretch <span>Admin</span></a>
    {% if editor %}
    <nav class="tabs" aria-label="Content">
      {% for name in ["classes", "plans", "manuals"] %}
      <a href="{{ admin_path }}/{{ name }}"{% if screen is defined and screen.name == name %} aria-current="page"{% endif %}>
        {{ ui.icon(name) }} {{ name | capitalize }}
      </a>
      {% endfor %}
    </nav>
    <form class="account" method="post" action="{{ admin_path }}/sign-out">
      <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
      <span class="caption">{{ editor.email }}</span>
      <button class="button small">Sign out</button>
    </form>
    {% endif %}
  </header>
  <main id="main">{% block main %}{% endblock %}</main>
</body>
</html>
