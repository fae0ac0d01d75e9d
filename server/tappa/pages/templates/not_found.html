{% extends "base.html" %}
{% block title %}This isn’t available{% endblock %}
{% block content %}
<p>The link may be incomplete, out of date or private. Ask whoever sent it for a new one. If it was meant for your club, you’ll find it in the app.</p>
{% include "share/store_links.html" %}
{% endblock %}
