{% extends "base.html" %}
{% block hero %}
{{ super() }}
<p>In effect from {{ policy.effective_date.day }} {{ policy.effective_date.strftime("%B %Y") }}</p>
{% endblock %}
