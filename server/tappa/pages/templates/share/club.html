{% extends "share/layout.html" %}
{% from "share/macros.html" import render_monogram, render_stats %}
{% set trust_score = "New" if club.is_new else club.trust_score %}
{% block title %}{{ club.name }}{% endblock %}
{% block description %}Cricket club in {{ club.locality }} · Trust score: {{ trust_score }}{% endblock %}
{% block hero %}
<div class="centered">
  {{ render_monogram(club) }}
  <h1>{{ self.title() }}</h1>
  <p>{{ club.locality }}</p>
  {% if club.recruiting %}<span class="badge highlighted">Recruiting</span>{% endif %}
</div>
{{ render_stats({"Trust": trust_score, "Won": club.wins, "Lost": club.losses, "Drawn": club.draws}) }}
{% endblock %}
