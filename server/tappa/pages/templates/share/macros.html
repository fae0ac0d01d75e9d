{% from "graphics.html" import render_club_logo, render_icon_tile %}

{# The caller supplies the badges. #}
{% macro render_identity(club, overline=none) %}
{% if overline %}<p class="overline">{{ overline }}</p>{% endif %}
<div class="row">
  {{ render_club_logo(club) }}
  <div class="identity">
    <h1>{{ club.name }}</h1>
    <p>{{ club.locality }}</p>
    {{ caller() }}
  </div>
</div>
{% endmacro %}

{% macro render_stats(values_by_label) %}
<dl class="stats">
  {% for label, value in values_by_label.items() %}
  <div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
  {% endfor %}
</dl>
{% endmacro %}

{# In the macros below, `terms` is a challenge or a match. #}
{% macro render_term_stats(terms) %}
{{ render_stats({
  text.terms.overs: terms.overs,
  text.terms.ball: text.terms.balls[terms.ball_type],
  text.terms.entry_fee: terms.entry_fee_inr | entry_fee(text.formats),
}) }}
{% endmacro %}

{% macro render_detail(icon_name, label, value) %}
<div class="row">{{ render_icon_tile(icon_name) }}<dl><dt>{{ label }}</dt><dd>{{ value }}</dd></dl></div>
{% endmacro %}

{% macro render_schedule(terms) %}
<div class="card">
  {{ render_detail("calendar", text.terms.start, terms.start_at | date_time(text.formats)) }}
  {{ render_detail("map-marker", text.terms.venue, terms.venue_name) }}
</div>
{% endmacro %}

{% macro describe_terms(terms) -%}
{{ text.terms.summary.format(
  start=terms.start_at | date_time(text.formats),
  overs=terms.overs,
  ball=text.terms.balls[terms.ball_type],
  venue=terms.venue_name,
  fee=terms.entry_fee_inr | entry_fee(text.formats),
) }}
{%- endmacro %}
