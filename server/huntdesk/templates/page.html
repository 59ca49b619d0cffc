<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#12233a" />
    <link rel="icon" href="data:," />
    <title>{% block title %}{% endblock %} · Huntdesk</title>
    {% block head %}{% endblock %}
    <style nonce="{{ style_nonce }}">
      :root {
        --background: #f0f2f8;
        --surface: #ffffff;
        --text: #0f1923;
        --text-secondary: #4b5563;
        --text-muted: #5f6b7a;
        --separator: #edf0f5;
        --header: #12233a;
        --brand-fill: #c2410c;
        --brand-text: #c2410c;
        --brand-tint: #fff4ed;
        --success: #047857;
        --warning: #8a5a00;
        --danger: #be123c;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #09111b;
          --surface: #151f2c;
          --text: #f5f7fb;
          --text-secondary: #c5d0de;
          --text-muted: #aab7c8;
          --separator: #273649;
          --brand-text: #ff9a5c;
          --brand-tint: #3a2214;
          --success: #34d399;
          --warning: #fbbf24;
          --danger: #fb7185;
        }
      }
      * {
        box-sizing: border-box;
        margin: 0;
      }
      body {
        background: var(--background);
        color: var(--text);
        font: 1rem/1.5 "Source Sans 3", system-ui, sans-serif;
        overflow-wrap: anywhere;
      }
      header {
        position: relative;
        padding: 16px;
        border-bottom: 3px solid var(--brand-fill);
        background: var(--header);
        color: #ffffff;
        font-size: 1.375rem;
        font-weight: 700;
        text-align: center;
      }
      header svg {
        position: absolute;
        inset: 0;
        width: 100%;
        height: 100%;
        fill: none;
        stroke: currentColor;
        opacity: 0.1;
      }
      main {
        display: grid;
        gap: 16px;
        max-width: 480px;
        margin: 0 auto;
        padding: 24px 16px 32px;
      }
      h1 {
        font-size: 1.375rem;
        line-height: 1.25;
      }
      h2 {
        font-size: 1.125rem;
        line-height: 1.25;
      }
      p {
        color: var(--text-secondary);
      }
      .card {
        display: grid;
        gap: 12px;
        padding: 24px;
        border-radius: 16px;
        background: var(--surface);
        box-shadow: 0 2px 6px rgb(0 0 0 / 6%);
      }
      .button {
        display: block;
        padding: 12px 16px;
        border-radius: 12px;
        background: var(--brand-fill);
        color: #ffffff;
        font-weight: 600;
        text-align: center;
        text-decoration: none;
      }
      .button:active {
        opacity: 0.8;
      }
      .note {
        color: var(--text-muted);
        font-size: 0.875rem;
        text-align: center;
      }
      {% block styles %}{% endblock %}
    </style>
  </head>
  <body>
    <header>
      <svg viewBox="0 0 400 64" preserveAspectRatio="none" aria-hidden="true">
        <path d="M0 16C30 24 52 14 60 0M0 34C44 46 84 28 96 0M0 52C60 68 120 42 134 0" />
        <path d="M400 44C372 36 350 48 344 64M400 26C356 14 318 34 308 64M400 8C340-6 284 20 270 64" />
      </svg>
      Huntdesk
    </header>
    <main>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
