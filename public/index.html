<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0B0B0E" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #0b0b0e;
        color-scheme: dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        max-width: 560px;
        margin: 0 auto;
      }

      @media (max-height: 499px) {
        #root {
          max-width: none;
        }
      }
      #announcer {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
    </style>
    <!-- A browser loads all of localStorage at its first use. Let that be while the app's code downloads. -->
    <script>
      localStorage.length;
    </script>
  </head>
  <body>
    <main id="root"></main>
    <div id="announcer" role="status" aria-live="assertive"></div>
  </body>
</html>
