<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="{{ url_for('static', filename='style.css') }}" />
    <title>{% block title %}{% endblock %} · Mock platform</title>
  </head>
  <body>
    <header>
      <a href="{{ url_for('control.show_orgs') }}">Mock carrier platform</a>
      <a href="{{ url_for('mail.show_mail') }}">Sent mail</a>
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
