{% macro render_lead(text) %}
<p style="margin:0 0 20px;color:#5B6776">{{ text }}</p>
{% endmacro %}

{% macro render_code(code, label=none) %}
<div style="padding:16px;border-radius:12px;background:#DDF5F2;color:#006B63;text-align:center">
  {% if label %}<div style="font-size:14px;font-weight:600">{{ label }}</div>{% endif %}
  <div dir="ltr" style="font-size:32px;line-height:44px;font-weight:700;letter-spacing:6px">{{ code }}</div>
</div>
{% endmacro %}

{% macro render_button(label, url) %}
<a href="{{ url }}" style="display:block;margin-top:20px;padding:14px 24px;border-radius:12px;background:#007A70;
  color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">{{ label }}</a>
{% endmacro %}

{% macro render_detail_row(label, value) %}
<div style="padding:10px 0;border-top:1px solid #E0E5E8">
  <div style="color:#5B6776;font-size:14px;line-height:20px">{{ label }}</div>
  <bdi>{{ value }}</bdi>
</div>
{% endmacro %}
