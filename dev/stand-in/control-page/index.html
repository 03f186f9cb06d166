<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Yoroz stand-in</title>
    <style>
      :root {
        color-scheme: dark;
        accent-color: #7cc6f5;
      }
      body {
        max-width: 1100px;
        margin: 0 auto;
        padding: 16px;
        background: #14090b;
        color: #f6ece8;
        font: 15px system-ui;
      }
      main {
        columns: 340px;
        gap: 12px;
      }
      section {
        break-inside: avoid;
        margin-bottom: 12px;
        padding: 16px;
        border-radius: 14px;
        background: #221316;
      }
      h2 {
        margin: 0 0 8px;
        font-size: 17px;
      }
      label {
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 12px;
        padding: 4px 0;
      }
      input,
      select {
        box-sizing: border-box;
        width: 140px;
        padding: 6px;
        border: 0;
        border-radius: 7px;
        background: #301c20;
        font: inherit;
      }
      #status {
        min-height: 1.4em;
        color: #b5a19f;
      }
    </style>
  </head>
  <body>
    <h1>Yoroz stand-in</h1>
    <p id="status" role="status">A change reaches the open app within a few seconds.</p>
    <main></main>
    <script type="module" src="feeds.js"></script>
    <script type="module" src="location.js"></script>
    <script type="module" src="billing.js"></script>
    <script type="module" src="pushes.js"></script>
    <script type="module" src="cameras.js"></script>
    <script type="module" src="weather.js"></script>
    <script type="module" src="pharmacies.js"></script>
    <script type="module" src="routes.js"></script>
  </body>
</html>
