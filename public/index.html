<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
    </style>
    <script>
      // Paints the saved theme's background before the app has loaded.
      const saved = /"theme":"(dark|light)"/.exec(localStorage.getItem('planner\\settings'));
      const dark = saved ? saved[1] === 'dark' : matchMedia('(prefers-color-scheme: dark)').matches;
      document.documentElement.style.backgroundColor = dark ? '#303334' : '#FFFFFF';
    </script>
  </head>
  <body>
    <noscript>Radial Daily Planner needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
