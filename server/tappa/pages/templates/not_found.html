{% extends "message.html" %}
{% set illustration = "bowled" %}
{% set link_path = "" %}
{% block title %}{{ text.errors.not_found_title }}{% endblock %}
{% block message %}{{ text.errors.not_found }}{% endblock %}
{% block actions %}{% include "share/app_buttons.html" %}{% endblock %}
