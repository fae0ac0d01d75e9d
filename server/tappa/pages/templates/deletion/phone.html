{% extends "base.html" %}
{% from "deletion/macros.html" import render_field %}
{% block title %}{{ text.deletion.title }}{% endblock %}
{% block content %}
<p>{{ text.deletion.introduction }}</p>
<form method="post" action="/delete-account">
  {{ render_field("phone", text.deletion.phone_label, error_message, type="tel", autocomplete="tel", value=phone) }}
  <button class="button">{{ text.deletion.send_code }}</button>
</form>
<h2>{{ text.deletion.effects_heading }}</h2>
{% include "deletion/effects.html" %}
{% endblock %}
