{% extends 'base.html' %}
{% import 'macros.html' as ui %}
{% set heading = {403: 'That wasn’t allowed', 404: 'Nothing here'}.get(status_code, 'That didn’t work') %}
{% block title %}{{ heading }}{% endblock %}
{% block layout %}stack narrow{% endblock %}
{% block content %}
  {% call ui.empty_state('triangle-exclamation-point', heading, message, tone='major') %}
    <a class="button primary" href="/console/tickets">Go to tickets</a>
  {% endcall %}
{% endblock %}
