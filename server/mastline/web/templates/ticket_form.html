{% extends 'base.html' %}
{% import 'macros.html' as ui %}
{% from 'ticket_labels.html' import severities %}
{% block title %}Raise a ticket{% endblock %}
{% block layout %}stack narrow{% endblock %}
{% block content %}
  <h1>Raise a ticket</h1>
  <section class="card row spread">
    <div><h2>{{ site.code }}</h2>{% if site.name != site.code %}<p class="caption">{{ site.name }}</p>{% endif %}</div>
    <a class="button plain" href="/console/tickets/new">Change site</a>
  </section>
  <form class="stack" method="post" action="/console/tickets/new?siteId={{ site.id }}">
    {{ ui.csrf_input(csrf_token) }}
    <input type="hidden" name="id" value="{{ form['id'] }}">
    {% if message %}{{ ui.banner('critical', message) }}{% endif %}
    <div class="card stack">
      {% call(attributes) ui.field('title', 'Title', errors.get('title')) %}
        <input class="control" {{ attributes }} value="{{ form.get('title', '') }}" maxlength="{{ max_title_length }}" required autofocus>
      {% endcall %}
      {% call(attributes) ui.field('description', 'Description (optional)', errors.get('description')) %}
        <textarea class="control" {{ attributes }} rows="4" maxlength="{{ max_description_length }}">{{ form.get('description', '') }}</textarea>
      {% endcall %}
      <fieldset class="field">
        <legend>Severity</legend>
        <div class="row">
          {% for value, severity in severities.items() %}
            <label class="choice tone-{{ value }}">
              <input type="radio" name="severity" value="{{ value }}" required {{ 'checked' if form.get('severity') == value else '' }}>
              {{ ui.icon(severity.icon) }}
              <span>{{ severity.label }} <small>Due in {{ due_periods[value] | duration }}</small></span>
            </label>
          {% endfor %}
        </div>
        {% if 'severity' in errors %}<p class="caption is-critical">{{ errors.severity }}</p>{% endif %}
      </fieldset>
      {% if asset_choices or actor.is_supervisor %}
        <div class="columns">
          {% if asset_choices %}
            {{ ui.select_field('assetId', 'Asset (optional)', asset_choices, form.get('assetId'), 'No asset', errors.get('assetId')) }}
          {% endif %}
          {% if actor.is_supervisor %}
            {{ ui.select_field('assigneeId', 'Assign to (optional)', assignee_choices, form.get('assigneeId'), 'Leave unassigned', errors.get('assigneeId')) }}
          {% endif %}
        </div>
      {% endif %}
    </div>
    <div class="row">
      <button class="button primary">Raise ticket</button>
      <a class="button" href="/console/tickets">Cancel</a>
    </div>
  </form>
{% endblock %}
