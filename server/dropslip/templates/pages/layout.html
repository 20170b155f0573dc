<!doctype html>
<html lang="{{ translator.language }}" dir="{{ translator.direction }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <meta name="theme-color" content="#006B63">
  <title>{% block title %}{% endblock %}</title>
  <link rel="icon" href="data:,">
  <style nonce="{{ g.nonce }}">{% include "pages/styles.css" %}</style>
  {% block head %}{% endblock %}
</head>
<body>
  <header>
    <div>
      <svg width="28" height="36" viewBox="0 0 28 36" aria-hidden="true">
        <path fill="#FFFFFF" d="M3 0h22a3 3 0 0 1 3 3v33l-4.7-3-4.6 3-4.7-3-4.7 3-4.6-3L0 36V3a3 3 0 0 1 3-3z"/>
        <path fill="#F8B400" fill-rule="evenodd" d="M14 20s-6-6-6-10a6 6 0 0 1 12 0c0 4-6 10-6 10zm0-12.2a2.2 2.2 0 1 0 0 4.4 2.2 2.2 0 0 0 0-4.4z"/>
        <path fill="none" stroke="#1A1A2E" stroke-width="1.6" stroke-linecap="round" d="M5 27c3-5 3 2 6-1s3 2 6 0 4-1 6-1"/>
      </svg>
      <strong><bdi>{{ company.name if company else "Dropslip" }}</bdi></strong>
    </div>
  </header>
  <main>{% block content %}{% endblock %}</main>
</body>
</html>
