<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>{{ texts.subject }}</title>
    <style nonce="{{ nonce }}">
      body { max-width: 30rem; margin: 0 auto; padding: 15vh 1rem; background: #f6f4f0; color: #16201f; font: 1.125rem/1.5 system-ui, sans-serif; text-align: center; }
      a { display: block; margin: 1.5rem 0; padding: 1rem; border-radius: 2rem; background: #0a4a4f; color: #fff; font-size: 1.25rem; font-weight: bold; text-decoration: none; }
      @media (prefers-color-scheme: dark) {
        body { background: #0b1213; color: #f4f7f6; }
        a { background: #7fddd2; color: #0b1213; }
      }
    </style>
  </head>
  <body>
    <main>
      <h1>{{ texts.subject }}</h1>
      <a href="waychime://sign-in">{{ texts.openApp }}</a>
      <p>{{ texts.noLink }}</p>
    </main>
    <script nonce="{{ nonce }}">
      document.querySelector('a').href += `?${new URLSearchParams(location.hash.slice(1))}`;
    </script>
  </body>
</html>
