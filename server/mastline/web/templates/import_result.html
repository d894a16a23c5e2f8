{% import 'macros.html' as ui %}
{% set noun = kind[:-1] %}
{% set max_listed_count = 200 %}

{% macro row_list(title, rows, attribute, is_open=false) %}
  {% if rows %}
    <details {{ 'open' if is_open else '' }}>
      <summary>{{ title }} ({{ rows | length | count }})</summary>
      <table>
        <thead><tr><th scope="col" class="compact">Row</th><th scope="col">Details</th></tr></thead>
        <tbody>
          {% for row in rows[:max_listed_count] %}
            <tr><td class="compact secondary">{{ row.row_number }}</td><td>{{ row[attribute] }}</td></tr>
          {% endfor %}
        </tbody>
      </table>
      {% if rows | length > max_listed_count %}
        <p class="caption">And {{ (rows | length - max_listed_count) | count('more row') }}.</p>
      {% endif %}
    </details>
  {% endif %}
{% endmacro %}

{% if error_message %}{{ ui.banner('critical', error_message) }}{% endif %}

{% if table and (is_preview or not result) %}
  <section class="card stack">
    <div>
      <h2>Columns</h2>
      <p class="secondary">
        Headers were found on row {{ table.header_row_number }}. Correct any match that is wrong.
        {% if kind == 'sites' %}Latitude and longitude can be the same column.{% endif %}
      </p>
    </div>
    <div class="columns">
      {% for field in fields %}
        {{ ui.select_field('column.' ~ field.name, field.label ~ (' (required)' if field.is_required else ''),
          table.headers | zip(table.headers) | list, table.column_mapping.get(field.name), 'Not in the file',
          error='Choose a column' if field.is_required and field.name not in table.column_mapping else none) }}
      {% endfor %}
    </div>
    <h3>How to read the file</h3>
    <div class="columns">
      {% if table.sheet_names | length > 1 %}
        {{ ui.select_field('sheetName', 'Sheet', table.sheet_names | zip(table.sheet_names) | list, table.source.sheet_name, hint='One sheet is imported at a time.') }}
        <input type="hidden" name="previous.sheetName" value="{{ table.source.sheet_name }}">
      {% elif not table.sheet_names %}
        {{ ui.select_field('encoding', 'Text encoding',
          [('utf_8', 'UTF-8'), ('cp1252', 'Western European'), ('cp1250', 'Central European'), ('cp1251', 'Cyrillic')],
          form.get('encoding'), 'Automatic', hint='Change it if letters look wrong.') }}
        <input type="hidden" name="previous.encoding" value="{{ form.get('encoding', '') }}">
      {% endif %}
      {% if kind == 'sites' %}
        {{ ui.select_field('decimalSeparator', 'Decimal separator', [('point', 'Point: 1,000.5'), ('comma', 'Comma: 1.000,5')], form.get('decimalSeparator'), 'Automatic') }}
      {% else %}
        {{ ui.select_field('dateOrder', 'Date order', [('day_first', 'Day first: 31/03/2024'), ('month_first', 'Month first: 03/31/2024')], form.get('dateOrder'), 'Automatic') }}
      {% endif %}
    </div>
  </section>
{% endif %}

{% if result %}
  {% set change_count = result.created_count + result.updated_count %}
  <section class="card stack">
    <h2>{{ 'Preview' if is_preview else 'Import finished' }}</h2>
    {% if not is_preview %}
      {{ ui.banner('success', '%s saved. Phones receive them at their next sync.' % (change_count | count(noun))) }}
    {% elif not change_count %}
      {{ ui.banner('info', 'There is nothing to import. Correct the refused rows, or the columns above.' if result.errors else 'Everything in this file is already in Mastline.') }}
    {% endif %}
    <dl class="stats">
      {% for label, value, tone in [
        ('To create' if is_preview else 'Created', result.created_count, 'success'),
        ('To update' if is_preview else 'Updated', result.updated_count, 'info'),
        ('Unchanged', result.unchanged_count, 'neutral'),
        ('Refused', result.errors | length, 'critical'),
      ] %}
        <div class="stat tone-{{ tone if value else 'neutral' }}"><dt>{{ label }}</dt><dd>{{ value | count }}</dd></div>
      {% endfor %}
    </dl>
    {% if is_preview and change_count %}
      <div class="row">
        <button class="button primary" name="step" value="import">{{ ui.icon('upload') }}Import {{ change_count | count(noun) }}</button>
        {% if result.errors %}<span class="caption">Refused rows are skipped. You can correct them and import the file again.</span>{% endif %}
      </div>
    {% endif %}
    {% if change_count or result.errors %}
      <div>
        {{ row_list('Refused', result.errors, 'message', is_open=true) }}
        {{ row_list('Warnings', result.warnings, 'message', is_open=true) }}
        {{ row_list('To update' if is_preview else 'Updated', result.updated, 'description', is_open=is_preview) }}
        {{ row_list('To create' if is_preview else 'Created', result.created, 'description', is_open=is_preview) }}
      </div>
    {% endif %}
  </section>
{% endif %}
