{% extends "message.html" %}
{% set illustration = "rain" %}
{% block title %}{{ text.errors.title }}{% endblock %}
{% block message %}{{ error_message }}{% endblock %}
{% block actions %}<a class="button" href="">{{ text.errors.retry }}</a>{% endblock %}
