<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FAF6F2" />
    <meta name="color-scheme" content="only light" />
    <meta name="robots" content="noindex" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f2eff4;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* The sheet focuses its own frame on opening, which is no control. */
      [tabindex="-1"]:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>이 앱을 쓰려면 JavaScript를 켜 주세요. Please turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>
