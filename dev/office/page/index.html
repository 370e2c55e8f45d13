<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'self'" />
    <title>Chaikha office</title>
    <link rel="icon" href="logo.svg" />
    <link rel="stylesheet" href="layout.css" />
    <link rel="stylesheet" href="components.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <aside class="sidebar">
      <p class="brand"><img src="logo.svg" alt="" /> Chaikha office</p>
      <select id="project" aria-label="Project"></select>
      <nav id="navigation"></nav>
      <p class="footnote">A local stand-in for the estate’s back-office system. Times are Bangkok time.</p>
    </aside>
    <main>
      <h1 id="title"></h1>
      <p id="load-error" class="notice error" role="alert" hidden></p>
      <div id="content"></div>
    </main>
    <p id="toast" class="toast" role="status"></p>
  </body>
</html>
