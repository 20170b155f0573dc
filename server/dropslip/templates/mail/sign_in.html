{% extends "mail/layout.html" %}
{% from "mail/parts.html" import render_code, render_lead %}
{% block title %}{{ translate("sign_in.title") }}{% endblock %}
{% block content %}
{{ render_lead(translate("sign_in.body", minutes=minutes)) }}
{{ render_code(code) }}
{% endblock %}
{% block footer %}{{ translate("sign_in.footer") }}{% endblock %}
