{% extends "mail/layout.html" %}
{% from "mail/parts.html" import render_lead %}
{% macro render_step(number) %}
<tr>
  <td width="44" valign="top" style="padding-top:14px">
    <div style="width:30px;border-radius:15px;background:#DDF5F2;color:#006B63;font-weight:700;line-height:30px;
      text-align:center">{{ number }}</div>
  </td>
  <td valign="top" style="padding-top:17px">{{ caller() }}</td>
</tr>
{% endmacro %}
{% block title %}{{ translate("invitation.title", name=member.display_name) }}{% endblock %}
{% block content %}
{{ render_lead(translate("invitation.body." ~ member.role, company=brand)) }}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"
  style="table-layout:fixed;border-top:1px solid #E0E5E8;font:inherit">
  {% call render_step(1) %}{{ translate("invitation.step.open", company=brand) }}{% endcall %}
  {% call render_step(2) %}{{ translate("invitation.step.email") }}<br><strong dir="ltr">{{ member.email }}</strong>{% endcall %}
  {% call render_step(3) %}{{ translate("invitation.step.code") }}{% endcall %}
</table>
{% endblock %}
{% block footer %}{{ translate("invitation.footer", company=brand) }}{% endblock %}
