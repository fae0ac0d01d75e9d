{% extends "base.html" %}
{% block title %}Contact us{% endblock %}
{% block content %}
<section class="card">
  <h2>Help, complaints and appeals</h2>
  <p>Write to {{ operator_name }} at <strong>{{ operator_email }}</strong>. Tell us your name on Tappa and the club or match it’s about. Never send your sign-in code.</p>
  <a class="button" href="mailto:{{ operator_email }}">Send an email</a>
</section>
<section class="card">
  <h2>Someone is breaking the rules</h2>
  <p>Open the player, club or challenge in the app and choose Report. It goes straight to our moderators.</p>
</section>
<section class="card">
  <h2>Someone is in danger</h2>
  <p>Call <a href="tel:112">112</a>. For a child, you can also call the Child Helpline on <a href="tel:1098">1098</a>.</p>
</section>
{% endblock %}
