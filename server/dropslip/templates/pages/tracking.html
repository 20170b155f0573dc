{% extends "pages/layout.html" %}
{% from "pages/icons.html" import render_icon %}

{% macro render_steps(steps) %}
<ol>
  {% for step in steps %}
  <li>
    <span class="disc {{ step.kind if step.at }}">{{ render_icon(step.kind) }}</span>
    <div>
      {% if step.at %}
      <strong>{{ step.title }}</strong>
      <time datetime="{{ step.at.isoformat() }}">{{ translator.format_date_time(step.at) }}</time>
      {% else %}
      <span class="secondary">{{ step.title }}</span><small>{{ translate("page.not_yet") }}</small>
      {% endif %}
      {% if step.detail %}<small>{{ step.detail }}</small>{% endif %}
    </div>
  </li>
  {% endfor %}
</ol>
{% endmacro %}

{% macro render_receipt(attempt) %}
{% set receipt = attempt.receipt %}
<section>
  <h2>{{ translate("receipt.title") }}</h2>
  {% if receipt.image_key %}
  <img src="{{ token }}/{{ receipt.image_key }}" alt="{{ translate('receipt.image.' ~ receipt.mode) }}">
  {% endif %}
  <div>
    <strong>{{ wording.format_receipt(receipt, translator) }}</strong>
    <small>{{ translator.format_date_time(receipt.captured_at) }}</small>
    {% if receipt.code_verified is not none %}
    <small>{{ translate("receipt.code_verified" if receipt.code_verified else "receipt.code_unverified") }}</small>
    {% endif %}
    {% if attempt.is_recorded_by_office %}<small>{{ translate("page.recorded_by_office") }}</small>{% endif %}
  </div>
  {% if receipt.remark %}<dl><dt>{{ translate("receipt.remark") }}</dt><dd><bdi>{{ receipt.remark }}</bdi></dd></dl>{% endif %}
</section>
{% endmacro %}

{% block title %}{{ translate("status." ~ delivery.status) }} · {{ company.name }}{% endblock %}

{% block head %}
<script nonce="{{ g.nonce }}">{% include "pages/refresh.js" %}</script>
{% if delivery.is_open %}<noscript><meta http-equiv="refresh" content="60"></noscript>{% endif %}
{% endblock %}

{% block content %}
{% set summary = wording.summarize_delivery(delivery, translator) %}
{% set final_attempt = delivery.final_attempt %}
{% set reached_count = {"scheduled": 1, "underway": 2, "arrived": 3}.get(delivery.status, 4) %}
{% set shown_status = "delayed" if summary.is_delayed else delivery.status %}
<section class="{{ shown_status }}">
  <div class="row">
    <span class="chip">{{ render_icon(shown_status) }}{{ translate("status." ~ shown_status) }}</span>
    <small><bdi>{{ delivery.reference }}</bdi></small>
  </div>
  <div>
    {% if summary.lead %}<p class="secondary">{{ summary.lead }}</p>{% endif %}
    <h1>{{ summary.headline }}</h1>
    {% if summary.detail %}<p class="secondary">{{ summary.detail }}</p>{% endif %}
    {% if delivery.status == "partial" and final_attempt.receipt and final_attempt.issue_category %}
    <p class="secondary">{{ wording.format_issue(final_attempt, translator) }}</p>
    {% endif %}
    {% if final_attempt and final_attempt.is_recorded_by_office %}
    <small>{{ translate("page.recorded_by_office") }}</small>
    {% endif %}
  </div>
  {% if delivery.status != "cancelled" %}
  <div class="progress">
    {% for index in range(4) %}<span class="{{ 'reached' if index < reached_count }}"></span>{% endfor %}
  </div>
  {% endif %}
  {% if delivery.receipt_code %}
  <div class="code row">
    <span>{{ render_icon("shield") }}{{ translate("page.give_code") }}</span>
    <strong dir="ltr">{{ delivery.receipt_code }}</strong>
  </div>
  {% endif %}
  {% if delivery.status in ("failed", "partial", "cancelled") %}
  <small>{{ translate("page.contact", company=company.name) }}</small>
  {% elif summary.is_delayed %}
  <small>{{ translate("page.delayed", company=company.name) }}</small>
  {% endif %}
</section>

{% if final_attempt and final_attempt.receipt %}{{ render_receipt(final_attempt) }}{% endif %}

{% set steps = wording.list_steps(delivery, translator) %}
{% if steps %}<section><h2>{{ translate("page.progress") }}</h2>{{ render_steps(steps) }}</section>{% endif %}

{% if delivery.earlier_attempts %}
<section>
  <h2>{{ translate("page.earlier_attempts") }}</h2>
  {{ render_steps(wording.list_earlier_steps(delivery, translator)) }}
</section>
{% for attempt in delivery.earlier_attempts | reverse if attempt.receipt %}{{ render_receipt(attempt) }}{% endfor %}
{% endif %}

<section>
  <h2>{{ translate("page.details") }}</h2>
  <dl>
    <dt>{{ translate("page.address") }}</dt>
    <dd>
      {% if delivery.recipient_name %}<bdi>{{ delivery.recipient_name }}</bdi><br>{% endif %}
      <bdi>{{ delivery.address }}</bdi>
    </dd>
    {% if delivery.package_codes %}
    <dt>{{ translate("packages", count=delivery.package_codes | length) }}</dt>
    <dd>
      <ul>
        {% for code in delivery.package_codes %}
        <li class="row">
          <bdi>{{ code }}</bdi>
          {% if final_attempt and code in final_attempt.undelivered_codes %}
          <span class="chip partial">{{ translate("status.failed") }}</span>
          {% endif %}
        </li>
        {% endfor %}
      </ul>
    </dd>
    {% endif %}
  </dl>
</section>
<small class="footnote">{{ translate("page.footnote", zone=translator.format_time_zone()) }}</small>
{% endblock %}
