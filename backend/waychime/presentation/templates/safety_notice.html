<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{ notice.title }} · Waychime</title>
    <link rel="icon" href="/static/logo.svg" />
    <link rel="stylesheet" href="/static/safety_notice.css" />
  </head>
  <body>
    <header><img src="/static/logo.svg" alt="" /><span translate="no">Waychime</span></header>
    <main>
      <h1>{{ notice.title }}</h1>
      <p class="summary">{{ notice.summary }}</p>
      {% for section in notice.sections %}
      <section>
        <h2>{{ section.heading }}</h2>
        <p>{{ section.text }}</p>
      </section>
      {% endfor %}
    </main>
  </body>
</html>
