{% extends "share/layout.html" %}
{% from "share/macros.html" import describe_terms, render_identity, render_schedule, render_term_stats with context %}
{% set is_open = challenge.status == "open" %}
{% block title %}{{ text.challenge.title.format(club=challenge.from_club.name) }}{% endblock %}
{% block description %}{% if not is_open %}{{ text.challenge.closed }} · {% endif %}{{ describe_terms(challenge) }}{% endblock %}
{% block hero %}
{% call render_identity(challenge.from_club, text.challenge.heading) %}
{% if is_open %}
<span class="badge highlighted">{{ text.challenge.open }}</span>
{% else %}
<span class="badge">{{ text.challenge.closed }}</span>
{% endif %}
{% endcall %}
{{ render_term_stats(challenge) }}
{% endblock %}
{% block details %}{{ render_schedule(challenge) }}{% endblock %}
{% block prompt_title %}{{ text.challenge.prompt if is_open else super() }}{% endblock %}
