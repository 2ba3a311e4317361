<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta
      name="description"
      content="Find a turf near you and book a slot in three taps." />
    <title>Pitchlight</title>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Pitchlight.</noscript>
    <div id="root"></div>
  </body>
</html>
