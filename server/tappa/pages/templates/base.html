<!doctype html>
<html lang="{{ text.language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#0d6231">
  <title>{% block title required %}{% endblock %} · Tappa</title>
  {% block metadata %}{% endblock %}
  <link rel="icon" href="/static/ball.svg">
  <style>{% include "styles.css" %}</style>
</head>
<body>
  <header>
    <div class="column">
      <div class="wordmark"><img src="/static/ball.svg" alt="" width="22" height="22">tappa</div>
      {% block hero %}
      <h1>{{ self.title() }}</h1>
      {% endblock %}
    </div>
  </header>
  <main class="column">
    {% block content required %}{% endblock %}
  </main>
  <footer>
    <div class="column">
      <nav aria-label="{{ text.footer.label }}">
        <a href="/terms">{{ text.footer.terms }}</a>
        <a href="/privacy">{{ text.footer.privacy }}</a>
        <a href="/contact">{{ text.footer.contact }}</a>
        <a href="/delete-account">{{ text.footer.deletion }}</a>
      </nav>
      <p class="note">{{ text.footer.operator.format(operator=operator_name) }}</p>
    </div>
  </footer>
</body>
</html>
