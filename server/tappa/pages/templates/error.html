{% extends "base.html" %}
{% block title %}Please try again{% endblock %}
{% block content %}
<p>{{ error_message }}</p>
{% endblock %}
