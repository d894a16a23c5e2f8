{% extends 'base.html' %}
{% import 'macros.html' as ui %}
{% from 'ticket_labels.html' import severities, statuses %}
{% set is_filtered = filter.search or filter.severity or filter.status %}
{% set is_closed_tab = filter.tab == 'closed' %}
{% macro page_url(number) %}/console/tickets?{{ dict(filter, page=number) | urlencode }}{% endmacro %}

{% block title %}Tickets{% endblock %}
{% block content %}
  <header class="row spread">
    <h1>Tickets</h1>
    <a class="button primary" href="/console/tickets/new">{{ ui.icon('plus') }}Raise ticket</a>
  </header>
  {% if raised_ticket %}
    {{ ui.banner('success', 'Ticket #%d raised: %s' % (raised_ticket.number, raised_ticket.title)) }}
  {% endif %}
  <nav class="row" aria-label="Ticket lists">
    {% for tab, label in [('open', 'Open'), ('mine', 'Mine'), ('closed', 'Closed')] %}
      {{ ui.chip('/console/tickets?tab=' ~ tab, label, filter.tab == tab) }}
    {% endfor %}
  </nav>

  {% if page.rows or is_filtered %}
    <form class="filters" method="get" action="/console/tickets" role="search">
      <input type="hidden" name="tab" value="{{ filter.tab }}">
      {% call(attributes) ui.field('search', 'Search') %}
        <input class="control" {{ attributes }} type="search" value="{{ filter.search }}" maxlength="200" placeholder="Site, title or ticket number">
      {% endcall %}
      {{ ui.select_field('severity', 'Severity', [('critical', 'Critical'), ('major', 'Major'), ('minor', 'Minor')], filter.severity, 'All') }}
      {{ ui.select_field('status', 'Status',
        [('closed', 'Closed'), ('cancelled', 'Cancelled')] if is_closed_tab else
        [('overdue', 'Overdue'), ('open', 'Open'), ('assigned', 'Assigned'), ('in_progress', 'In progress'), ('resolved', 'Resolved')],
        filter.status, 'All') }}
      <button class="button">{{ ui.icon('search') }}Filter</button>
    </form>
  {% endif %}

  {% if page.rows %}
    <p class="row spread caption">
      <span>{{ page.total_count | count('ticket') }}</span>
      <span>{{ 'Latest first' if is_closed_tab else 'Due first' }}</span>
    </p>
    <div class="card">
      <table class="responsive tickets">
        <thead>
          <tr>
            {% for heading in ['Ticket', 'Severity', 'Status', 'Ended' if is_closed_tab else 'Due', 'Assigned to'] %}
              <th scope="col">{{ heading }}</th>
            {% endfor %}
          </tr>
        </thead>
        <tbody>
          {% for ticket, site, time_zone, assignee_name in page.rows %}
            <tr>
              <td>
                <p class="caption">#{{ ticket.number }} · {{ site.code }}{% if site.name != site.code %} · {{ site.name }}{% endif %}</p>
                <strong>{{ ticket.title }}</strong>
                {% if ticket.alarm_cleared_at %}<span class="pill tone-success">Alarm cleared</span>{% endif %}
              </td>
              <td data-label="Severity">
                <span class="pill tone-{{ ticket.severity }}">{{ ui.icon(severities[ticket.severity].icon) }}{{ severities[ticket.severity].label }}</span>
              </td>
              <td data-label="Status"><span class="pill tone-{{ statuses[ticket.status].tone }}">{{ statuses[ticket.status].label }}</span></td>
              <td data-label="{{ 'Ended' if is_closed_tab else 'Due' }}">
                {% if ticket.closed_at or ticket.status == 'resolved' %}
                  {{ (ticket.closed_at or ticket.due_at) | local_time(time_zone) }}
                {% else %}
                  {% if ticket.due_at < now %}
                    <p class="is-critical">{{ (now - ticket.due_at) | duration }} overdue</p>
                  {% else %}
                    <p>in {{ (ticket.due_at - now) | duration }}</p>
                  {% endif %}
                  <p class="caption">{{ ticket.due_at | local_time(time_zone) }}</p>
                {% endif %}
              </td>
              <td data-label="Assigned to">{% if assignee_name %}{{ assignee_name }}{% else %}<span class="secondary">Unassigned</span>{% endif %}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    {% if page.page_count > 1 %}
      <nav class="row spread" aria-label="Pages">
        <span class="caption">Page {{ page.number | count }} of {{ page.page_count | count }}</span>
        <span class="row">
          {% if page.number > 1 %}
            <a class="button" rel="prev" href="{{ page_url(page.number - 1) }}">{{ ui.icon('chevron-left') }}Previous</a>
          {% endif %}
          {% if page.number < page.page_count %}
            <a class="button" rel="next" href="{{ page_url(page.number + 1) }}">Next{{ ui.icon('chevron-right') }}</a>
          {% endif %}
        </span>
      </nav>
    {% endif %}
  {% elif is_filtered %}
    {% call ui.empty_state('search-x', 'No tickets match', 'Try another search, or clear the filters.') %}
      <a class="button" href="/console/tickets?tab={{ filter.tab }}">Clear filters</a>
    {% endcall %}
  {% else %}
    {% set title, text = {
      'open': ('No open tickets', 'Tickets from alarms, phones and this console appear here until they are closed.'),
      'mine': ('Nothing of yours is open', 'Open tickets that you raised appear here.' if actor.is_supervisor else 'Tickets assigned to you appear here.'),
      'closed': ('No closed tickets', 'Tickets appear here once a supervisor closes or cancels them.'),
    }[filter.tab] %}
    {% call ui.empty_state('ticket', title, text) %}{% endcall %}
  {% endif %}
{% endblock %}
