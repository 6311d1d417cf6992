{% extends "base.html" %}
{% import "fields.html" as fields %}

{% block title %}Sign in{% endblock %}

{% block main %}
<form class="sign-in stack" method="post" action="{{ admin_path }}/sign-in{{ '/verify' if step == 'code' }}" novalidate>
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  <img src="{{ admin_path }}/static/intervals.svg" alt="" width="400" height="150">
  {% if step == "email" %}
  <h1>Shape the next workout.</h1>
  <p>Sign in to edit classes, plans and manuals.</p>
  {{ fields.labelled(form.email, autocomplete="email", placeholder="you@example.com", autofocus=True) }}
  <button class="button primary">Send me a code</button>
  {% else %}
  <h1>Check your email</h1>
  <p>Enter the code for <strong>{{ form.email.data }}</strong>.</p>
  <input type="hidden" name="email" value="{{ form.email.data }}">
  {{ fields.labelled(form.code, class="code", autocomplete="one-time-code", inputmode="numeric", autofocus=True) }}
  <button class="button primary">Sign in</button>
  <div class="actions">
    <button class="button quiet" formaction="{{ admin_path }}/sign-in">Send a new code</button>
    <a class="button quiet" href="{{ admin_path }}/sign-in">Change email</a>
  </div>
  {% endif %}
</form>
{% endblock %}
