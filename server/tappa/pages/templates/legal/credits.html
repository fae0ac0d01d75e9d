{% extends "base.html" %}
{% block title %}Data credits{% endblock %}
{% block content %}
<section class="card">
  <h2>Place names</h2>
  <p>Post offices and PIN code boundaries come from the Department of Posts, Government of India, under the Government Open Data License - India.</p>
  <p>Towns, their other names and the positions of rural post offices come from <a href="https://www.geonames.org/">GeoNames</a>, under <a href="https://creativecommons.org/licenses/by/4.0/">CC BY 4.0</a>.</p>
  <p>Tappa merges and corrects this data. Neither publisher endorses the result.</p>
</section>
<section class="card">
  <h2>Maps</h2>
  <p>© <a href="https://www.mapbox.com/about/maps/">Mapbox</a>, © <a href="https://www.openstreetmap.org/copyright">OpenStreetMap</a> contributors.</p>
</section>
<section class="card">
  <h2>Fonts and icons</h2>
  <p>Archivo and Noto Sans Devanagari, under the SIL Open Font License 1.1. Material Design Icons by Pictogrammers, under the Apache License 2.0.</p>
</section>
{% endblock %}
