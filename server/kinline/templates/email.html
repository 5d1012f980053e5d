<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f4f7f7; color: #1e232c; font-family: Urbanist, 'Segoe UI', Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px">
      <tr>
        <td style="padding: 20px 28px; border-radius: 16px 16px 0 0; background: #1b7473; color: #ffffff; font-size: 22px; font-weight: 800">Kinline</td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 16px 16px; background: #ffffff">
          <h1 style="margin: 0; font-size: 22px">{{ subject }}</h1>
          {% if code %}
          <p style="margin: 20px 0 0; padding: 16px; border-radius: 12px; background: #e6f7f7; color: #1b7473; font-size: 32px; font-weight: 800; letter-spacing: 6px; text-align: center">{{ code }}</p>
          {% endif %}
          {% for paragraph in paragraphs %}
          <p style="margin: 16px 0 0; font-size: 16px; line-height: 24px">{{ paragraph }}</p>
          {% endfor %}
        </td>
      </tr>
    </table>
  </body>
</html>
