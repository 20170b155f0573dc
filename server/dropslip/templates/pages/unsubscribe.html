{% extends "pages/layout.html" %}
{% from "pages/icons.html" import render_icon %}
{% set prefix = "unsubscribed" if is_opted_out else "unsubscribe" %}
{% block title %}{{ translate(prefix ~ ".title") }}{% endblock %}
{% block content %}
<section class="message">
  <span class="disc">{{ render_icon("check" if is_opted_out else "mail") }}</span>
  <h1>{{ self.title() }}</h1>
  <p class="secondary">{{ translate(prefix ~ ".body", company=company.name) }}</p>
  <form method="post">
    <button name="{{ 'resubscribe' if is_opted_out else 'unsubscribe' }}">{{ translate(prefix ~ ".button") }}</button>
  </form>
</section>
{% endblock %}
