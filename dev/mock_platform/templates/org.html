{% extends "base.html" %}
{% block title %}{{ org.name }}{% endblock %}
{% block content %}
<h1>{{ org.name }}</h1>
<p class="muted">Times are in {{ org.time_zone }}.</p>
{% if request.args.result == "delivered" %}
<p class="notice" role="status">Saved. Outgate has the change.</p>
{% elif request.args.result == "undelivered" %}
<p class="notice warning" role="status">Saved, but Outgate didn’t take the webhook. Its next sync reads the change.</p>
{% elif request.args.result == "reply_undelivered" %}
<p class="notice warning" role="status">Outgate didn’t take the reply. Send it again.</p>
{% endif %}
{% include "customer_reply.html" %}
{% include "loads.html" %}
{% include "accounts.html" %}
{% endblock %}
