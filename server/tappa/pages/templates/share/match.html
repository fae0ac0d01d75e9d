{% extends "share/layout.html" %}
{% from "share/macros.html" import describe_terms, render_monogram, render_schedule, render_term_stats %}
{% set result = match.result %}

{% macro describe_outcome() -%}
  {%- if not result -%}
    {{ match.status | replace("_", " ") | capitalize }}
  {%- elif result.winner_club_id == match.home_club.id -%}
    {{ match.home_club.name }} won
  {%- elif result.winner_club_id == match.away_club.id -%}
    {{ match.away_club.name }} won
  {%- else -%}
    Match drawn
  {%- endif -%}
{%- endmacro %}

{% macro render_side(club, score) %}
<div class="centered">
  {{ render_monogram(club) }}
  {% if result %}
  <b class="score{% if club.id == result.winner_club_id %} winning{% endif %}">{{ score }}</b>
  {% endif %}
  <b>{{ club.name }}</b>
</div>
{% endmacro %}

{% set home_score = result and result.home_runs ~ "/" ~ result.home_wickets %}
{% set away_score = result and result.away_runs ~ "/" ~ result.away_wickets %}

{% block title %}{{ match.home_club.name }} v {{ match.away_club.name }}{% endblock %}
{% block description %}{{ describe_outcome() }} · {% if result %}{{ home_score }} v {{ away_score }} · {% endif %}{{ describe_terms(match) }}{% endblock %}
{% block hero %}
<div class="centered">
  <span class="badge{% if result or match.status == 'scheduled' %} highlighted{% endif %}">{{ describe_outcome() }}</span>
</div>
<div class="matchup" role="heading" aria-level="1">
  {{ render_side(match.home_club, home_score) }}
  <b class="versus">vs</b>
  {{ render_side(match.away_club, away_score) }}
</div>
{{ render_term_stats(match) }}
{% endblock %}
{% block details %}{{ render_schedule(match) }}{% endblock %}
