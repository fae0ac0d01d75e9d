<div class="card divided">
  {% for effect in text.deletion.effects.values() %}
  <div><h3>{{ effect.heading }}</h3><p>{{ effect.body }}</p></div>
  {% endfor %}
</div>
