{% extends 'base.html' %}
{% import 'macros.html' as ui %}
{% block title %}Reports{% endblock %}
{% block content %}
  <header>
    <h1>Reports</h1>
    <p class="secondary">One month of your sites, as a CSV file. Days follow each site’s own time zone.</p>
  </header>
  <form class="stack" method="get">
    <div class="columns month">{{ ui.select_field('month', 'Month', month_choices, none) }}</div>
    <div class="columns">
      {% for name, title, icon_name, tone, text in [
        ('fuel', 'Fuel by site', 'fuel', 'major', 'Litres recorded, approved and measured by the tank sensor, beside what each site used and what is unexplained.'),
        ('tickets', 'Tickets against due times', 'clock', 'info', 'Every ticket due in the month: who held it, when it was resolved, and how many hours early or late.'),
        ('maintenance', 'Maintenance compliance', 'clipboard-check', 'success', 'Maintenance and audits due at each site: done on time, done late, missed, overdue or upcoming.'),
      ] %}
        <section class="card stack report">
          <span class="tile tone-{{ tone }}">{{ ui.icon(icon_name) }}</span>
          <h2>{{ title }}</h2>
          <p class="secondary">{{ text }}</p>
          <button class="button primary" formaction="/console/reports/{{ name }}.csv" aria-label="Download CSV: {{ title }}">
            {{ ui.icon('download') }}Download CSV
          </button>
        </section>
      {% endfor %}
    </div>
  </form>
{% endblock %}
