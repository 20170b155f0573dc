{#- Mail clients drop style sheets and block remote images, so the layout is tables with inline styles. -#}
{%- set start = "right" if translator.direction == "rtl" else "left" -%}
<!doctype html>
<html lang="{{ translator.language }}" dir="{{ translator.direction }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>{{ subject }}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F4F6F7">
  <table role="presentation" dir="{{ translator.direction }}" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:520px;table-layout:fixed;color:#1A1A2E;text-align:{{ start }};overflow-wrap:break-word;
    font:16px/24px Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
    <tr>
      <td style="padding:18px 24px;border-radius:12px 12px 0 0;border-bottom:4px solid #F8B400;background:#006B63;
        color:#FFFFFF;font-size:18px;font-weight:700"><bdi>{{ brand }}</bdi></td>
    </tr>
    <tr>
      <td style="padding:28px 24px;border:1px solid #E0E5E8;border-top:0;border-radius:0 0 12px 12px;background:#FFFFFF">
        <h1 style="margin:0 0 8px;font-size:24px;line-height:32px">{% block title %}{% endblock %}</h1>
        {% block content %}{% endblock %}
      </td>
    </tr>
    <tr>
      <td style="padding:16px 24px;color:#5B6776;font-size:13px;line-height:20px">{% block footer %}{% endblock %}</td>
    </tr>
  </table>
</body>
</html>
