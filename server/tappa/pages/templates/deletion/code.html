{% extends "base.html" %}
{% from "deletion/macros.html" import render_field %}
{% block title %}{{ text.deletion.code_title }}{% endblock %}
{% block content %}
<p>{{ text.deletion.code_instructions.format(phone=phone[:3] ~ " " ~ phone[3:8] ~ " " ~ phone[8:]) }} <a class="inline-action" href="/delete-account">{{ text.deletion.change_phone }}</a></p>
<form method="post" action="/delete-account/confirm">
  <input type="hidden" name="phone" value="{{ phone }}">
  {{ render_field("code", text.deletion.code_label, error_message, inputmode="numeric", autocomplete="one-time-code") }}
  <p class="warning">{{ text.deletion.warning }}</p>
  <div class="buttons">
    <button class="button danger">{{ text.deletion.confirm }}</button>
    <button class="button" formaction="/delete-account" formnovalidate>{{ text.deletion.resend }}</button>
  </div>
</form>
{% endblock %}
