{% extends "base.html" %}
{% from "deletion/macros.html" import render_field %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<p>You don’t need the app for this. We’ll send a code by SMS to check that the number is yours.</p>
<form method="post" action="/delete-account">
  {{ render_field("phone", "Mobile number", error_message, type="tel", autocomplete="tel", value=phone) }}
  <button class="button">Send code</button>
</form>
<h2>What happens</h2>
{% include "deletion/effects.html" %}
{% endblock %}
