{% extends 'base.html' %}
{% import 'macros.html' as ui %}
{% block title %}Import {{ kind }}{% endblock %}
{% block content %}
  <header>
    <h1>Import</h1>
    <p class="secondary">You see a preview first. Nothing is saved until you confirm it.</p>
  </header>
  <nav class="row" aria-label="What to import">
    {{ ui.chip('/console/import?kind=sites', 'Sites', kind == 'sites') }}
    {{ ui.chip('/console/import?kind=assets', 'Assets', kind == 'assets') }}
  </nav>
  <form id="import-form" class="stack" method="post" action="/console/import?kind={{ kind }}" enctype="multipart/form-data">
    {{ ui.csrf_input(csrf_token) }}
    <section class="card stack">
      {% call(attributes) ui.field('file', 'CSV or XLSX file', hint=(
        'Each row needs a site code, a latitude and a longitude. A code that already exists updates that site.' if kind == 'sites' else
        'Each row needs a site code and a type. A serial that is already at that site updates that asset.'
      ) ~ ' Up to 20 MB and 100,000 rows.') %}
        <input class="control tone-info" {{ attributes }} type="file" accept=".csv,.tsv,.txt,.xlsx" required
          data-max-bytes="{{ max_file_bytes }}" data-too-large-message="The file is larger than 20 MB. Split it and import each part.">
      {% endcall %}
      <div class="columns">
        {% if kind == 'sites' %}
          {{ ui.select_field('defaultRegionId', 'Default region', region_choices, form.get('defaultRegionId'),
            none if region_choices | length == 1 else 'None', hint='For new sites with no region in the file.') }}
          {% call(attributes) ui.field('defaultTankCapacityL', 'Default tank capacity (L)', hint='For new sites with none in the file. Empty means no tank.') %}
            <input class="control" {{ attributes }} type="number" min="0" max="1000000" value="{{ form.get('defaultTankCapacityL', '') }}">
          {% endcall %}
        {% else %}
          {{ ui.select_field('defaultCategory', 'Default category', [('active', 'Active'), ('passive', 'Passive')], form.get('defaultCategory'), 'None',
            hint='For new assets with no category in the file, unless the type is a common one such as Rectifier or Tower.') }}
        {% endif %}
      </div>
      <div class="row">
        <button class="button">Preview</button>
        <span id="import-progress" class="caption" role="status" hidden>Reading the file…</span>
      </div>
    </section>
    <div id="import-failure" hidden>
      {{ ui.banner('critical', 'That didn’t go through. Check your connection, and choose the file again if you have edited it. If it still fails, reload this page. Importing a file twice does no harm.') }}
    </div>
    <div id="import-result" class="stack" tabindex="-1">{% include 'import_result.html' %}</div>
  </form>
  <script type="module" src="/console/static/import.js"></script>
{% endblock %}
