{% extends "mail/layout.html" %}
{% from "mail/parts.html" import render_button, render_code, render_detail_row, render_lead %}
{% block title %}{{ summary.headline }}{% endblock %}
{% block content %}
{{ render_lead([summary.lead, summary.detail] | select | join(" · ")) }}
{% if delivery.status in ("failed", "partial") %}{{ render_lead(translate("page.contact", company=brand)) }}{% endif %}
{% for label, value in detail_rows %}{{ render_detail_row(label, value) }}{% endfor %}
{% if tracking_url %}
{% if delivery.receipt_code %}
<div style="margin-top:10px">{{ render_code(delivery.receipt_code, translate("page.give_code")) }}</div>
{% endif %}
{{ render_button(translate("stop.follow" if delivery.is_open else "stop.view"), tracking_url) }}
{% endif %}
{% endblock %}
{% block footer %}
{{ translate("stop.footer", company=brand) }}
<a href="{{ unsubscribe_url }}" style="color:#006B63">{{ translate("unsubscribe.button") }}</a>
{% endblock %}
