{% extends "share/club.html" %}
{% set overline = text.invite.heading %}
{% block title %}{{ text.invite.title.format(club=club.name) }}{% endblock %}
{% block details %}
<div class="card tinted centered">
  <dl><dt>{{ text.invite.code }}</dt><dd class="invite-code">{{ code[:4] }} {{ code[4:] }}</dd></dl>
  <p>{{ text.invite.instructions }}</p>
</div>
{% endblock %}
{% block prompt %}{% endblock %}
