<!doctype html>
<html lang="en" data-color-scheme="dark">
  <head>
    <meta charset="utf-8" />
    <meta name="robots" content="noindex" />
    <title>Homestretch</title>
    <link rel="icon" href="/admin/static/favicon.svg" />
    <link rel="stylesheet" href="/admin/static/css/theme.css" />
    <link rel="stylesheet" href="/cast/base.css" />
    <link rel="stylesheet" href="/cast/workout.css" />
    <script src="https://www.gstatic.com/cast/sdk/libs/caf_receiver/v3/cast_receiver_framework.js"></script>
    <script type="module" src="/cast/main.js"></script>
  </head>
  <body>
    <video playsinline></video>
    <main></main>
  </body>
</html>
