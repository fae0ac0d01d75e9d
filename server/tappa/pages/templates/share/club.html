{% extends "share/layout.html" %}
{% from "graphics.html" import render_illustration %}
{% from "share/macros.html" import render_identity, render_stats with context %}
{% set trust_score = text.club.new if club.is_new else club.trust_score %}
{% block title %}{{ club.name }}{% endblock %}
{% block description %}{{ text.club.description.format(locality=club.locality, score=trust_score) }}{% endblock %}
{% block hero %}
{% call render_identity(club, overline | default(none)) %}
{% if club.recruiting %}<span class="badge highlighted">{{ text.club.recruiting }}</span>{% endif %}
{% endcall %}
{{ render_stats({
  text.club.trust: trust_score,
  text.club.wins: club.wins,
  text.club.losses: club.losses,
  text.club.draws: club.draws,
}) }}
{% endblock %}
{% block details %}
<div class="centered">{{ render_illustration("stumps") }}</div>
{% endblock %}
{% block prompt_title %}{{ text.club.prompt }}{% endblock %}
