{# Mail clients support only tables and inline styles reliably. #}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f0f2f8">
    <table
      role="presentation"
      align="center"
      cellspacing="0"
      style="width: 100%; max-width: 480px; table-layout: fixed; overflow-wrap: break-word;
        font: 16px/1.5 'Source Sans 3', Helvetica, Arial, sans-serif"
    >
      <tr>
        <td
          style="padding: 16px 24px; border-bottom: 3px solid #c2410c; border-radius: 16px 16px 0 0;
            background: #12233a; color: #ffffff; font-size: 22px; font-weight: 700"
        >
          Huntdesk
        </td>
      </tr>
      <tr>
        <td style="padding: 24px; border-radius: 0 0 16px 16px; background: #ffffff; color: #4b5563">
          <h1 style="margin: 0 0 12px; color: #0f1923; font-size: 22px; line-height: 1.25">
            Hello {{ name }},
          </h1>
          <p style="margin: 0 0 24px">{{ content.introduction }}</p>
          <a
            href="{{ link }}"
            style="display: block; padding: 12px 16px; border-radius: 12px; background: #c2410c;
              color: #ffffff; font-weight: 600; text-align: center; text-decoration: none"
          >
            {{ content.button_label }}
          </a>
          <p style="margin: 24px 0 0; color: #5f6b7a; font-size: 14px">{{ content.note }}</p>
        </td>
      </tr>
    </table>
  </body>
</html>
