{% macro icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="/console/static/icons.svg#{{ name }}"></use></svg>
{%- endmacro %}

{% macro banner(tone, message) %}
  <p class="banner tone-{{ tone }}" role="{{ 'alert' if tone == 'critical' else 'status' }}">
    {{ icon({'success': 'circle-check', 'info': 'info'}.get(tone, 'circle-exclamation-point')) }}
    <span>{{ message }}</span>
  </p>
{% endmacro %}

{% macro empty_state(icon_name, title, text, tone='info') %}
  <section class="card empty-state">
    <span class="tile tone-{{ tone }}">{{ icon(icon_name) }}</span>
    <h2>{{ title }}</h2>
    <p class="secondary">{{ text }}</p>
    {{ caller() }}
  </section>
{% endmacro %}

{# The caller renders the control, and is given the attributes that tie it to its label and error. #}
{% macro field(name, label, error=none, hint=none) %}
  <div class="field">
    <label for="{{ name }}">{{ label }}</label>
    {{ caller({
      'id': name,
      'name': name,
      'aria-invalid': 'true' if error else none,
      'aria-describedby': name ~ '-note' if error or hint else none,
    } | xmlattr) }}
    {% if error or hint %}
      <p id="{{ name }}-note" class="caption {{ 'is-critical' if error else '' }}">{{ error or hint }}</p>
    {% endif %}
  </div>
{% endmacro %}

{% macro select_field(name, label, choices, value, blank_label=none, error=none, hint=none) %}
  {% call(attributes) field(name, label, error, hint) %}
    <select class="control" {{ attributes }}>
      {% if blank_label %}<option value="">{{ blank_label }}</option>{% endif %}
      {% for choice_value, choice_label in choices %}
        <option value="{{ choice_value }}" {{ 'selected' if choice_value == value else '' }}>{{ choice_label }}</option>
      {% endfor %}
    </select>
  {% endcall %}
{% endmacro %}

{% macro chip(url, label, is_current) %}
  <a class="chip" href="{{ url }}" {% if is_current %}aria-current="page"{% endif %}>{{ label }}</a>
{% endmacro %}

{% macro csrf_input(token) %}
  <input type="hidden" name="csrfToken" value="{{ token }}">
{% endmacro %}
