{% set paths = {
  "check": "M5 12.5l4.5 4.5L19 7.5",
  "cross": "M6.5 6.5l11 11M17.5 6.5l-11 11",
  "pin": "M12 21s-6.5-6.3-6.5-11a6.5 6.5 0 0 1 13 0c0 4.7-6.5 11-6.5 11zM12 9.5v1",
  "arrow": "M12 4l6.5 16L12 16.5 5.5 20z",
  "half": "M12 4a8 8 0 1 0 0 16 8 8 0 0 0 0-16zM12 4v16M9.5 5v14M7 6.5v11",
  "calendar": "M5 6h14v14H5zM5 10.5h14M9 3.5v4M15 3.5v4",
  "clock": "M12 4a8 8 0 1 0 0 16 8 8 0 0 0 0-16zM12 8v4l3 2",
  "shield": "M12 3l7 3v5.5c0 4.5-3 8-7 9.5-4-1.5-7-5-7-9.5V6zM12 10v4",
  "mail": "M4 6h16v12H4zM4 7l8 6 8-6",
  "link": "M9 8H7a4 4 0 0 0 0 8h2M15 8h2a4 4 0 0 1 1.5 7.7M4 4l16 16",
} %}
{% set status_icons = {
  "scheduled": "calendar", "delayed": "clock", "confirmed": "check", "underway": "arrow", "arrived": "pin",
  "delivered": "check", "partial": "half", "failed": "cross", "cancelled": "cross",
} %}

{% macro render_icon(name) -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ paths[status_icons.get(name, name)] }}"/></svg>
{%- endmacro %}
