<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wattmile preview</title>
    <link rel="icon" href="/public/icon.svg" />
    <link rel="stylesheet" href="/public/fonts.css" />
    <link rel="stylesheet" href="/public/frame.css" />
    <script type="module" src="/public/panel.js"></script>
  </head>
  <body>
    <main class="phone"><iframe title="Wattmile"></iframe></main>
    <aside>
      <header>
        <img src="/public/icon.svg" alt="" width="44" height="44" />
        <div>
          <h1>Wattmile</h1>
          <p>The phone app, previewed in a browser</p>
        </div>
      </header>
      <form id="controls" class="card">
        <label>
          Data
          <select name="data">
            <option value="demo">Demo: 3 cars, 18 months</option>
            <option value="empty">Empty: a fresh install</option>
            <option value="single">One car, one trip</option>
            <option value="large">Large: 100,000 trips</option>
            <option value="extreme">Long names, huge figures</option>
            <option value="corrupt">Damaged database</option>
          </select>
        </label>
        <label>
          Location
          <select name="location">
            <option value="granted">Home, Portland</option>
            <option value="45.4932,-122.8102">Work, Beaverton</option>
            <option value="45.5303,-122.6812">At a fast charger</option>
            <option value="44.6368,-124.0535">Newport, on the coast</option>
            <option value="43.2,-119.6">Far from any charger</option>
            <option value="undetermined">Not asked yet</option>
            <option value="unavailable">No GPS signal</option>
            <option value="denied">Permission denied</option>
          </select>
        </label>
        <div role="radiogroup" aria-labelledby="network-label">
          <span id="network-label">Network</span>
          <div class="segments">
            <label><input type="radio" name="network" value="online" checked />Online</label>
            <label><input type="radio" name="network" value="offline" />Offline</label>
          </div>
        </div>
        <div role="radiogroup" aria-labelledby="lookups-label">
          <span id="lookups-label">Lookups</span>
          <div class="segments">
            <label><input type="radio" name="lookups" value="server" checked />Server</label>
            <label><input type="radio" name="lookups" value="fixed" />Fixed records</label>
          </div>
        </div>
        <div role="radiogroup" aria-labelledby="appearance-label">
          <span id="appearance-label">Appearance</span>
          <div class="segments">
            <label><input type="radio" name="appearance" value="auto" checked />Auto</label>
            <label><input type="radio" name="appearance" value="light" />Light</label>
            <label><input type="radio" name="appearance" value="dark" />Dark</label>
          </div>
        </div>
      </form>
      <section class="card">
        <h2>Test login</h2>
        <p>Sign in to sync as <code>driver@example.com</code>. Its mail arrives here.</p>
        <div id="mail" aria-live="polite">
          <strong id="mail-subject"></strong>
          <p id="mail-text"></p>
        </div>
      </section>
      <footer>
        <p>What you log stays in this browser.</p>
        <button id="reset" type="button">Reset the preview</button>
      </footer>
    </aside>
  </body>
</html>
