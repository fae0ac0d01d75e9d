{% extends "base.html" %}
{% block metadata %}
<meta name="robots" content="noindex">
<meta name="description" content="{% block description required %}{% endblock %}">
<meta property="og:site_name" content="Tappa">
<meta property="og:type" content="website">
<meta property="og:title" content="{{ self.title() }}">
<meta property="og:description" content="{{ self.description() }}">
<meta property="og:url" content="{{ origin }}/{{ link_path }}">
<meta property="og:image" content="{{ origin }}/static/link-preview.jpg">
<meta property="og:image:width" content="1200">
<meta property="og:image:height" content="630">
<meta name="twitter:card" content="summary_large_image">
{% endblock %}
{% block content %}
{% block details %}{% endblock %}
{% block prompt %}
<div class="centered prompt">
  <h2>{% block prompt_title %}{{ text.app.headline }}{% endblock %}</h2>
  <p class="note">{{ text.app.summary }}</p>
</div>
{% endblock %}
{% include "share/app_buttons.html" %}
{% endblock %}
