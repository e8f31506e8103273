<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Signing in to Outgate</title>
  </head>
  <body>
    <script>
      window.opener.postMessage(window.location.href, window.location.origin);
    </script>
  </body>
</html>
