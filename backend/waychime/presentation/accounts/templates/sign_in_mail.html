<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="format-detection" content="telephone=no" />
    <title>{{ texts.subject }}</title>
  </head>
  <body style="margin: 0; padding: 16px; background: #f6f4f0">
    <div
      lang="{{ language }}"
      dir="{{ direction }}"
      style="max-width: 480px; margin: auto; padding: 24px; border-radius: 18px; background: #fff; color: #16201f; font: 18px/1.5 sans-serif"
    >
      <h1 style="margin: 0; font-size: 26px">{{ texts.subject }}</h1>
      <p>{{ texts.enterCode }}</p>
      <p dir="ltr" style="padding: 12px; border-radius: 14px; background: #dcecea; font-size: 34px; font-weight: bold; text-align: center">{{ code }}</p>
      <p>{{ texts.useLink }}</p>
      <a
        href="{{ link }}"
        style="display: block; padding: 16px; border-radius: 32px; background: #0a4a4f; color: #fff; font-size: 20px; font-weight: bold; text-align: center; text-decoration: none"
        >{{ texts.openApp }}</a
      >
      <p>{{ texts.validity }}</p>
      <p style="margin-bottom: 0; color: #46524f">{{ texts.ignore }}</p>
    </div>
  </body>
</html>
