{# Further keyword arguments become attributes of the input. #}
{% macro render_field(name, label, error_message) %}
<label for="{{ name }}">{{ label }}</label>
<input id="{{ name }}" name="{{ name }}" required{{ kwargs | xmlattr }}
  {%- if error_message %} aria-invalid="true" aria-describedby="error"{% endif %}>
{% if error_message %}
<p id="error" class="error" role="alert">{{ error_message }}</p>
{% endif %}
{% endmacro %}
