{% extends "base.html" %}
{% block title %}All done{% endblock %}
{% block content %}
<div class="card tinted">
  <strong>If this number had a Tappa account, it is now deleted.</strong>
  <p>You can sign up again at any time, as a new player.</p>
</div>
{% endblock %}
