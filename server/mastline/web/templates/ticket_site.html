{% extends 'base.html' %}
{% import 'macros.html' as ui %}
{% block title %}Raise a ticket{% endblock %}
{% block layout %}stack narrow{% endblock %}
{% block content %}
  <header>
    <h1>Raise a ticket</h1>
    <p class="secondary">First choose the site.</p>
  </header>
  {% if sites or search %}
    <section class="card stack">
      <form class="filters" method="get" action="/console/tickets/new" role="search">
        {% call(attributes) ui.field('search', 'Site') %}
          <input class="control" {{ attributes }} type="search" value="{{ search }}" maxlength="200" placeholder="Search by code or name" autofocus>
        {% endcall %}
        <button class="button">{{ ui.icon('search') }}Search</button>
      </form>
      {% if sites %}
        <ul class="link-list">
          {% for site in sites[:max_site_count] %}
            <li>
              <a href="/console/tickets/new?siteId={{ site.id }}">
                <span class="tile tone-info">{{ ui.icon('radio-tower') }}</span>
                <div><strong>{{ site.code }}</strong>{% if site.name != site.code %}<p class="caption">{{ site.name }}</p>{% endif %}</div>
                {{ ui.icon('chevron-right') }}
              </a>
            </li>
          {% endfor %}
        </ul>
        {% if sites | length > max_site_count %}
          <p class="caption">Showing the first {{ max_site_count }} sites. Search to find another.</p>
        {% endif %}
      {% else %}
        {{ ui.banner('info', 'None of your sites matches “%s”. Check the spelling, or try part of the code.' % search) }}
      {% endif %}
    </section>
  {% elif actor.is_supervisor %}
    {% call ui.empty_state('radio-tower', 'No sites yet', 'A ticket belongs to a site. Import your site list, or add a site in the app.') %}
      <a class="button primary" href="/console/import">{{ ui.icon('upload') }}Import sites</a>
    {% endcall %}
  {% else %}
    {% call ui.empty_state('radio-tower', 'No sites assigned', 'Ask your supervisor to assign a site to you.') %}{% endcall %}
  {% endif %}
{% endblock %}
