{% extends "share/match.html" %}
{% from "graphics.html" import render_club_logo %}
{% set result = match.result %}
{% set winner = match.home_club if result.winner_club_id == match.home_club.id else match.away_club %}
{% set headline = text.match.win.format(club=winner.name) if result.winner_club_id else text.match.draw %}

{% macro render_score(club, runs, wickets) %}
<div class="row score-row{% if result.winner_club_id not in (none, club.id) %} lost{% endif %}">
  {{ render_club_logo(club, size=48) }}
  <b>{{ club.name }}</b>
  <b class="score">{{ runs }}<small>/{{ wickets }}</small></b>
</div>
{% endmacro %}

{% block outcome %}
{{- headline }} · {{ text.match.title.format(
  home=result.home_runs ~ "/" ~ result.home_wickets, away=result.away_runs ~ "/" ~ result.away_wickets
) -}}
{% endblock %}
{% block sides %}
<h1 class="centered">{{ headline }}</h1>
{{ render_score(match.home_club, result.home_runs, result.home_wickets) }}
{{ render_score(match.away_club, result.away_runs, result.away_wickets) }}
{% endblock %}
