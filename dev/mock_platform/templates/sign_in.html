{% extends "base.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
<form class="sign-in" method="post">
  <h1>Sign in</h1>
  <p class="muted">Use your carrier account to continue to Outgate.</p>
  {% if has_failed %}
  <p class="notice warning" role="alert">That email and password don’t match.</p>
  {% endif %}
  <label for="email">Email</label>
  <input id="email" name="email" type="email" value="{{ email }}" autocomplete="username" required autofocus />
  <label for="password">Password</label>
  <input id="password" name="password" type="password" autocomplete="current-password" required />
  <button class="primary">Sign in</button>
  <button name="cancel" formnovalidate>Cancel</button>
</form>
{% endblock %}
