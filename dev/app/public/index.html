<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Certspar</title>
    <style>
      html {
        height: 100%;
        display: flex;
        overflow: hidden;
        background: #05080c;
        color-scheme: dark;
      }
      * {
        scrollbar-width: none;
      }
      /* The transform keeps sheets, which are fixed to the body, inside the phone's frame. */
      body {
        width: 100%;
        height: 100%;
        margin: auto;
        overflow: hidden;
        transform: translate(0);
        background: #0b1118;
      }
      /* A phone's text box grows with its lines. */
      textarea {
        field-sizing: content;
      }
      #root {
        display: flex;
        height: 100%;
      }
      @media (min-width: 520px) {
        body {
          width: 390px;
          max-height: 844px;
          border-radius: 28px;
          outline: 1px solid #27374a;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
