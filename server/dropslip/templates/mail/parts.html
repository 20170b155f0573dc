{% macro render_lead(text) %}
<p style="margin:0 0 20px;color:#5B6776">{{ text }}</p>
{% endmacro %}

{% macro render_code(code, label=none) %}
<div style="padding:16px;border-radius:12px;background:#DDF5F2;color:#006B63;text-align:center">
  {% if label %}<div style="font-size:14px;font-weight:600">{{ label }}</div>{% endif %}
  <div dir="ltr" style="font-size:32px;line-height:44px;font-weight:700;letter-spacing:6px">{{ code }}</div>
</div>
{% endmacro %}
