<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Huntdesk preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: SourceSans3-Regular;
        src: url(/fonts/SourceSans3-Regular.ttf);
      }
      @font-face {
        font-family: SourceSans3-Semibold;
        src: url(/fonts/SourceSans3-Semibold.ttf);
      }
      @font-face {
        font-family: SourceSans3-Bold;
        src: url(/fonts/SourceSans3-Bold.ttf);
      }
      @font-face {
        font-family: Ionicons;
        src: url(/fonts/Ionicons.ttf);
      }
      html {
        height: 100%;
        background: #09111b;
      }
      /* The transform makes the body the containing block of modals, so they stay phone-sized. */
      body {
        height: 100%;
        max-width: 430px;
        margin: auto;
        overflow: hidden;
        transform: translate(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body data-api-url="{{API_URL}}">
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev={{IS_DEVELOPMENT}}&minify=false"></script>
  </body>
</html>
