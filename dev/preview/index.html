<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>Khizana preview</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="./panel.css">
  </head>
  <body>
    <iframe id="phone" title="Phone" src="./phone.html"></iframe>

    <main>
      <h1>Khizana preview</h1>
      <p>The phone's screens on a stand-in phone that lives in this tab. Reloading gives a new phone.</p>

      <h2>Prompts and notifications</h2>
      <ul id="prompts"></ul>

      <h2>Mail</h2>
      <ul id="mail"></ul>

      <h2>Phone</h2>
      <label>Network
        <select id="network">
          <option value="wifi">Wi-Fi</option>
          <option value="meteredWifi">Metered Wi-Fi</option>
          <option value="mobile">Mobile data</option>
          <option value="offline">Offline</option>
        </select>
      </label>
      <label>In the background <input id="background" type="checkbox"></label>
      <label>Add to the gallery <input id="gallery" type="file" accept="image/*,video/*,.heic" multiple></label>
      <label>Files for the next pick <input id="picker" type="file" multiple></label>
      <label>QR code in front of the camera <input id="scan" placeholder="Its text, then Enter"></label>
      <p>
        <button id="skip">Skip five minutes</button>
        <button id="wake">Run the background task</button>
      </p>
      <p id="gallery-count" role="status"></p>
    </main>
    <script type="module" src="./panel.js"></script>
  </body>
</html>
