{% extends "pages/layout.html" %}
{% from "pages/icons.html" import render_icon %}
{% block title %}{{ translate("link.%s.title" % reason) }}{% endblock %}
{% block content %}
<section class="message">
  <span class="disc">{{ render_icon("link") }}</span>
  <h1>{{ self.title() }}</h1>
  <p class="secondary">{{ translate("link.%s.body" % reason) }}</p>
</section>
{% endblock %}
