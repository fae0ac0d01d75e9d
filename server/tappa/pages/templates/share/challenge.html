{% extends "share/layout.html" %}
{% from "share/macros.html" import describe_terms, render_monogram, render_schedule, render_term_stats %}
{% set is_open = challenge.status == "open" %}
{% block title %}Challenge from {{ challenge.from_club.name }}{% endblock %}
{% block description %}{% if not is_open %}No longer open · {% endif %}{{ describe_terms(challenge) }}{% endblock %}
{% block hero %}
<div class="centered">
  {{ render_monogram(challenge.from_club) }}
  <h1>{{ self.title() }}</h1>
  <p>{{ challenge.from_club.locality }}</p>
  {% if is_open %}
  <span class="badge highlighted">Open to all clubs</span>
  {% else %}
  <span class="badge">No longer open</span>
  {% endif %}
</div>
{{ render_term_stats(challenge) }}
{% endblock %}
{% block details %}{{ render_schedule(challenge) }}{% endblock %}
