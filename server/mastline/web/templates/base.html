{% import 'macros.html' as ui %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Mastline</title>
  <link rel="icon" href="/console/static/favicon.svg">
  <link rel="stylesheet" href="/console/static/console.css">
</head>
<body>
  {% if actor %}
    <header class="top-bar">
      <a class="brand" href="/console/tickets"><span class="logo">{{ ui.icon('radio-tower') }}</span>Mastline</a>
      <nav class="tone-info" aria-label="Main">
        {% for url, label, icon_name, is_allowed in [
          ('/console/tickets', 'Tickets', 'ticket', true),
          ('/console/import', 'Import', 'upload', actor.is_supervisor),
          ('/console/reports', 'Reports', 'file-spreadsheet', actor.is_supervisor),
        ] if is_allowed %}
          <a href="{{ url }}" {% if path.startswith(url) %}aria-current="page"{% endif %}>{{ ui.icon(icon_name) }}{{ label }}</a>
        {% endfor %}
      </nav>
      <form class="account" method="post" action="/console/sign-out">
        {{ ui.csrf_input(csrf_token) }}
        <span class="caption">{{ actor.name }}</span>
        <button class="button plain">{{ ui.icon('log-out') }}Sign out</button>
      </form>
    </header>
  {% endif %}
  <main class="page {% block layout %}stack{% endblock %}">
    {% block content %}{% endblock %}
  </main>
</body>
</html>
