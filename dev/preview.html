<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Covestly</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #cbd5e1;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
      }
      input,
      textarea {
        outline: none;
      }
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* A covered screen keeps its layout on a phone. Without one, a list mounts all of its rows. */
      #root div[aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A phone detaches an inactive tab. The browser would keep painting it under the active one. */
      #root div[style*='z-index: -1'] > div[aria-hidden='true'] {
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web"></script>
  </body>
</html>
