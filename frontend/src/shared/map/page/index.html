<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'"
    />
    <title>Map</title>
    <!-- style -->
  </head>
  <body>
    <div id="map" role="application" aria-label="Map"></div>
    <div id="unmapped" role="status" hidden>
      No streets to show at the pin. It is away from the roads that your server
      knows, or the map needs a connection.
    </div>
    <div id="credit">© OpenStreetMap contributors</div>
    <!-- script -->
  </body>
</html>
