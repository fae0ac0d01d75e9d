{% extends "message.html" %}
{% set illustration = "shield" %}
{% block title %}{{ text.deletion.done_title }}{% endblock %}
{% block message %}{{ text.deletion.done }}{% endblock %}
