{% extends 'base.html' %}
{% import 'macros.html' as ui %}
{% block title %}Sign in{% endblock %}
{% block layout %}sign-in{% endblock %}
{% block content %}
  <header>
    <span class="logo">{{ ui.icon('radio-tower') }}</span>
    <h1>Mastline</h1>
    <p class="secondary">Keep every site on air.</p>
  </header>
  <form class="stack" method="post" action="/console/sign-in">
    {{ ui.csrf_input(csrf_token) }}
    <input type="hidden" name="next" value="{{ next_path }}">
    <div class="card stack">
      {% call(attributes) ui.field('email', 'Email') %}
        <input class="control" {{ attributes }} type="email" value="{{ email }}" autocomplete="username" required {{ '' if email else 'autofocus' }}>
      {% endcall %}
      {% call(attributes) ui.field('password', 'Password') %}
        <input class="control" {{ attributes }} type="password" autocomplete="current-password" required {{ 'autofocus' if email else '' }}>
      {% endcall %}
    </div>
    {% if message %}{{ ui.banner('critical', message) }}{% endif %}
    <button class="button primary">Sign in{{ ui.icon('arrow-right') }}</button>
  </form>
  <p class="caption">Forgot your password, or have an invitation code? Use the Mastline app on your phone.</p>
{% endblock %}
