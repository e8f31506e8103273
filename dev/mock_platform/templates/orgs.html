{% extends "base.html" %}
{% block title %}Carriers{% endblock %}
{% block content %}
<h1>Carriers</h1>
<section>
  {% for org in orgs %}
  <div class="row">
    <a class="summary" href="{{ url_for('control.show_org', org_id=org.id) }}">{{ org.name }}</a>
    <span class="muted">Accounts: {{ org.users | length }} · Loads: {{ org.loads | length }}</span>
  </div>
  {% else %}
  <p class="row muted">No carriers yet. Create one with PUT /dev/orgs/{orgId}.</p>
  {% endfor %}
</section>
{% endblock %}
