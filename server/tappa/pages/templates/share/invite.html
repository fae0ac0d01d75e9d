{% extends "share/club.html" %}
{% block title %}Join {{ club.name }}{% endblock %}
{% block details %}
<div class="card tinted centered">
  <strong class="invite-code">{{ code[:4] }} {{ code[4:] }}</strong>
  <p>New to Tappa? Install it, then tap the link again or type this invite code in the app.</p>
</div>
{% endblock %}
