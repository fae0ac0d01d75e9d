{% extends "share/layout.html" %}
{% from "graphics.html" import render_club_logo %}
{% from "share/macros.html" import describe_terms, render_schedule, render_term_stats with context %}

{% macro render_side(club) %}
<div class="centered">{{ render_club_logo(club, size=72) }}<b>{{ club.name }}</b></div>
{% endmacro %}

{% block title %}{{ text.match.title.format(home=match.home_club.name, away=match.away_club.name) }}{% endblock %}
{% block description %}{% block outcome %}{{ text.match.statuses[match.status] }}{% endblock %} · {{ describe_terms(match) }}{% endblock %}
{% block hero %}
{% block sides %}
<div class="centered">
  <span class="badge{% if match.status == 'scheduled' %} highlighted{% endif %}">{{ self.outcome() }}</span>
</div>
<div class="matchup" role="heading" aria-level="1">
  {{ render_side(match.home_club) }}
  <b class="versus">{{ text.match.versus }}</b>
  {{ render_side(match.away_club) }}
</div>
{% endblock %}
{{ render_term_stats(match) }}
{% endblock %}
{% block details %}{{ render_schedule(match) }}{% endblock %}
