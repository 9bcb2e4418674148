<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Hearthroll</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone.css" />
    <script>
      // Stands in for the phone's appearance setting. The app reads it while its modules load.
      const scheme = new URLSearchParams(location.search).get('scheme');
      if (scheme === 'light' || scheme === 'dark') {
        document.documentElement.style.colorScheme = scheme;
        const match = matchMedia.bind(window);
        const answer = (query) => (query.includes(scheme) ? 'all' : 'not all');
        window.matchMedia = (query) =>
          match(query.includes('color-scheme') ? answer(query) : query);
      }
    </script>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phone.ts"></script>
  </body>
</html>
