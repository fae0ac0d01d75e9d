{% macro render_monogram(club) %}
<svg class="club-color-{{ club.id | color_index }}" width="80" height="80" viewBox="0 0 100 100" aria-hidden="true">
  <path d="M50 3 91 26.5v47L50 97 9 73.5v-47z" fill="currentColor" stroke="#fff" stroke-width="4" stroke-linejoin="round"/>
  <text x="50" y="61" fill="#fff" font-size="30" font-weight="800" text-anchor="middle">{{ club.name | initials }}</text>
</svg>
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
{{ render_stats({"Overs": terms.overs, "Ball": terms.ball_type | capitalize, "Entry": terms.entry_fee_inr | entry_fee}) }}
{% endmacro %}

{% macro format_start(terms) %}{{ terms.start_at | date }}, {{ terms.start_at | time }}{% endmacro %}

{% macro render_schedule(terms) %}
<dl class="card">
  <div><dt>When</dt><dd>{{ format_start(terms) }}</dd></div>
  <div><dt>Where</dt><dd>{{ terms.venue_name }}</dd></div>
</dl>
{% endmacro %}

{% macro describe_terms(terms) -%}
{{ format_start(terms) }} · {{ terms.overs }} overs · {{ terms.ball_type | capitalize }} ball · {{ terms.venue_name }} · {{ terms.entry_fee_inr | entry_fee }} entry
{%- endmacro %}
