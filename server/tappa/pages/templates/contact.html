{% extends "base.html" %}
{% block title %}{{ text.contact.title }}{% endblock %}
{% block content %}
<section class="card">
  <h2>{{ text.contact.help_heading }}</h2>
  <p>{{ text.contact.help.format(operator=operator_name, email=operator_email) }}</p>
  <a class="button" href="mailto:{{ operator_email }}">{{ text.contact.send_email }}</a>
</section>
<section class="card">
  <h2>{{ text.contact.report_heading }}</h2>
  <p>{{ text.contact.report }}</p>
</section>
<section class="card">
  <h2>{{ text.contact.danger_heading }}</h2>
  <div class="buttons">
    <a class="button danger" href="tel:112">{{ text.contact.call_emergency }}</a>
    <a class="button" href="tel:1098">{{ text.contact.call_child_helpline }}</a>
  </div>
</section>
{% endblock %}
