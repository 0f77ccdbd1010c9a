<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Aftermark</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root"></div>
    <template id="system-browser">
      <section class="system-browser" aria-label="System browser">
        <header><button type="button">Cancel</button><span></span></header>
        <iframe title="Sign-in page"></iframe>
      </section>
    </template>
    <script type="module" src="/phone/main.tsx"></script>
  </body>
</html>
