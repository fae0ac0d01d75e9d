{% extends "base.html" %}
{% from "deletion/macros.html" import render_field %}
{% block title %}Enter the code{% endblock %}
{% block content %}
<p>Use the latest code sent to <strong>{{ phone }}</strong>. <a href="/delete-account">Change number</a></p>
<form method="post" action="/delete-account/confirm">
  <input type="hidden" name="phone" value="{{ phone }}">
  {{ render_field("code", "6-digit code", error_message, inputmode="numeric", autocomplete="one-time-code") }}
  <p><strong>This can’t be undone.</strong> The account is deleted straight away.</p>
  <button class="button danger">Delete my account</button>
  <button class="button tonal" formaction="/delete-account" formnovalidate>Send a new code</button>
</form>
{% endblock %}
