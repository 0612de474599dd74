<!doctype html>
<html lang="{locale}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{title} | Semestead</title>
    <style>{styles}</style>
  </head>
  <body>
    <header>
      <p class="brand">
        <svg viewBox="0 0 64 64" width="32" height="32" aria-hidden="true">
          <path fill="var(--brand)" d="M29.7 2.6a4 4 0 0 1 4.6 0l26 18.2a4 4 0 0 1 1.7 3.3V55a6 6 0 0 1-6 6H8a6 6 0 0 1-6-6V24.1a4 4 0 0 1 1.7-3.3z" />
          <path fill="var(--background)" d="M15 61.5V39a7 7 0 0 1 14 0v22.5z" />
          <path fill="var(--door)" d="M35 61V39a7 7 0 0 1 14 0v22z" />
        </svg>
        Semestead
      </p>
      <nav>{links}</nav>
    </header>
    <main>
      <h1>{title}</h1>
      {body}
    </main>
    <footer>{operator}<br />{email}</footer>
  </body>
</html>
