<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <title>خِزانة</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="./phone.css">
  </head>
  <body>
    <div id="phone"></div>
    <script type="module" src="./phone.jsx"></script>
  </body>
</html>
