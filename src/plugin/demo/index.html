<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=900" />
    <title>A small host for Twinlayer</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 16px;
        background: #e2e8f0;
        color: #0f172a;
        font:
          15px system-ui,
          sans-serif;
      }
      h1 {
        margin: 0;
        font-size: 20px;
      }
      fieldset {
        display: flex;
        gap: 8px;
        align-items: center;
        margin: 0 0 16px;
        padding: 0;
        border: 0;
      }
      button,
      input {
        min-height: 44px;
        padding: 0 12px;
        font: inherit;
      }
      input {
        width: 4em;
      }
    </style>
  </head>
  <body>
    <h1>A small Web Audio Module host</h1>
    <p id="status" role="status">Loading the plug-in…</p>
    <fieldset id="controls" disabled>
      <button id="transport">Start loop</button>
      <label
        >Tempo <input id="tempo" type="number" min="20" max="300" value="120" required
      /></label>
      <button id="save">Save state</button>
      <button id="restore" disabled>Restore state</button>
      <button id="toggle-panel">Close panel</button>
    </fieldset>
    <main id="panel"></main>
    <script type="module" src="host.js"></script>
  </body>
</html>
