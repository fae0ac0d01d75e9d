<!doctype html>
<html lang="en">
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
      <nav aria-label="About Tappa">
        <a href="/terms">Terms</a>
        <a href="/privacy">Privacy</a>
        <a href="/contact">Contact</a>
        <a href="/delete-account">Delete account</a>
      </nav>
      <p class="note">Tappa is run by {{ operator_name }}.</p>
    </div>
  </footer>
</body>
</html>
