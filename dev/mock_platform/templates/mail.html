{% extends "base.html" %}
{% block title %}Sent mail{% endblock %}
{% block content %}
<h1>Sent mail</h1>
<section>
  {% for email in emails %}
  <article class="row">
    <div class="summary">
      <strong>{{ email["Subject"] }}</strong>
      <span class="muted">To {{ email["To"] }} · from {{ email["From"] }} · {{ email["Date"] }}</span>
      <p class="email-body">{{ email.get_body().get_content() }}</p>
      {% for attachment in email.iter_attachments() %}
      <span class="muted">Attached: {{ attachment.get_filename() }}</span>
      {% endfor %}
    </div>
  </article>
  {% else %}
  <p class="row muted">Outgate has sent no email yet.</p>
  {% endfor %}
</section>
{% endblock %}
