{# The app's illustrations, club logo and icons. #}

{% macro render_illustration(name) %}
{% set scene = {
  "stumps": {
    "trajectory": "M6 54Q40 78 54 124Q64 100 78 90",
    "shape": "M122 53V125M140 53V125M158 53V125M122 45H137M143 45H158",
    "ball": {"x": 80, "y": 72},
  },
  "bowled": {
    "trajectory": "M6 66Q36 86 50 124Q100 70 176 88",
    "shape": "M98 54 102 125M132 55 120 125M166 60 138 125M104 36 117 28M140 32 153 40",
    "ball": {"x": 180, "y": 82},
  },
  "rain": {
    "trajectory": "M98 96 90 120M118 96 110 120M138 96 130 120",
    "shape": "M94 84A17 17 0 0 1 93 50A27 27 0 0 1 144 46A19 19 0 0 1 147 84Z",
    "ball": {"x": 148, "y": 103},
  },
  "shield": {
    "trajectory": "M8 40Q52 46 80 72Q62 82 54 100",
    "shape": "M120 30 155 43V72Q155 104 120 118Q85 104 85 72V43ZM136 62 116 84 105 73",
    "ball": {"x": 36, "y": 103},
  },
}[name] %}
<svg class="illustration" width="240" height="132" viewBox="0 0 240 132" aria-hidden="true">
  <path class="backdrop" d="M68.2 128A72 72 0 1 1 171.8 128Z"/>
  <path class="trajectory" d="{{ scene.trajectory }}"/>
  <path d="{{ scene.shape }}" stroke-width="5.5"/>
  <path d="M22 128H218" stroke-width="3"/>
  <image href="/static/ball.svg" width="24" height="24"{{ scene.ball | xmlattr }}/>
</svg>
{% endmacro %}

{% macro render_club_logo(club, size=80) %}
<svg class="club-color-{{ club.id | color_index }}" width="{{ size }}" height="{{ size }}" viewBox="0 0 100 100" stroke-linejoin="round" aria-hidden="true">
  <path d="M50 6 88.1 28V72L50 94 11.9 72V28Z" stroke="#fff" stroke-width="12"/>
  <path d="M50 6 88.1 28V72L50 94 11.9 72V28Z" fill="currentColor" stroke="currentColor" stroke-width="5"/>
  <path d="M80.3 32.5V67.5L50 85 19.7 67.5Z" fill-opacity=".14"/>
  <path d="M50 15 80.3 32.5V67.5L50 85 19.7 67.5V32.5Z" fill="none" stroke="#fff" stroke-opacity=".35" stroke-width="1.6"/>
  <text x="50" y="61" fill="#fff" font-size="30" font-weight="800" text-anchor="middle">{{ club.name | initials }}</text>
</svg>
{% endmacro %}

{# Material Design Icons. #}
{% macro render_icon_tile(name) %}
{% set path = {
  "calendar": "M12 12H17V17H12V12M19 3H18V1H16V3H8V1H6V3H5C3.9 3 3 3.9 3 5V19C3 20.1 3.9 21 5 21H19C20.1 21 21 20.1 21 19V5C21 3.9 20.1 3 19 3M19 5V7H5V5H19M5 19V9H19V19H5Z",
  "map-marker": "M12 6.5A2.5 2.5 0 0 1 12 11.5A2.5 2.5 0 0 1 12 6.5M12 2A7 7 0 0 1 19 9C19 14.25 12 22 12 22S5 14.25 5 9A7 7 0 0 1 12 2M12 4A5 5 0 0 0 7 9C7 10 7 12 12 18.71C17 12 17 10 17 9A5 5 0 0 0 12 4Z",
}[name] %}
<svg class="icon-tile" width="40" height="40" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ path }}"/></svg>
{% endmacro %}
