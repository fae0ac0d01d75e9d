{# A phone with the app opens links in it, so most visitors need a store first. #}
<div class="buttons">
  {% if play_store_url %}
  <a class="button" href="{{ play_store_url }}">{{ text.app.play_store }}</a>
  {% endif %}
  {% if app_store_url %}
  <a class="button" href="{{ app_store_url }}">{{ text.app.app_store }}</a>
  {% endif %}
  <a class="button" href="tappa://{{ link_path }}">{{ text.app.open }}</a>
</div>
