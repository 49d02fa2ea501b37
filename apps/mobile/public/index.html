<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#12171C" media="(prefers-color-scheme: dark)" />
    <meta name="description" content="Type a cubic function and follow its analysis, step by step." />
    <title>%WEB_TITLE%</title>
    <link rel="preload" href="/fonts/heading.woff2" as="font" type="font/woff2" crossorigin />
    <style>
      /* "optional" never swaps the font in late, so no heading jumps. */
      @font-face {
        font-family: 'Source Serif 4';
        font-weight: 600;
        font-display: optional;
        src: url('/fonts/heading.woff2') format('woff2');
      }
      :root {
        --page: #ffffff;
        --accent: #1447b8;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #12171c;
          --accent: #8fb4ff;
        }
      }
      html,
      body {
        height: 100%;
        background: var(--page);
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
        height: 100%;
      }
      :focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
      }
      [tabindex='-1']:focus-visible {
        outline: none;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          animation-duration: 1ms !important;
          transition-duration: 1ms !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. <span lang="de">Diese App braucht JavaScript.</span></noscript>
    <div id="root"></div>
  </body>
</html>
