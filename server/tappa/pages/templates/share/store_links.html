<section class="card">
  <h2>Your next match is nearby</h2>
  <p>Tappa finds clubs, players and opponents near you.</p>
  {% if play_store_url or app_store_url %}
  <div class="buttons">
    {% if play_store_url %}<a class="button tonal" href="{{ play_store_url }}">Google Play</a>{% endif %}
    {% if app_store_url %}<a class="button tonal" href="{{ app_store_url }}">App Store</a>{% endif %}
  </div>
  {% endif %}
</section>
