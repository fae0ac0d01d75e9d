{# A page with an illustration, a title and a message. The child sets `illustration`. #}
{% extends "base.html" %}
{% from "graphics.html" import render_illustration %}
{% block hero %}{% endblock %}
{% block content %}
<div class="centered message">
  {{ render_illustration(illustration) }}
  <h1>{{ self.title() }}</h1>
  <p>{% block message required %}{% endblock %}</p>
</div>
{% block actions %}{% endblock %}
{% endblock %}
