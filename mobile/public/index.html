<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <!-- "only" stops a browser's forced dark mode from turning the paper under the ink dark. -->
        <meta name="color-scheme" content="only light" />
        <title>Nodmark</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            html,
            body {
                overflow: hidden;
                overscroll-behavior: none;
            }
            #root {
                display: flex;
            }
            select {
                appearance: none;
                text-overflow: ellipsis;
            }
            :focus-visible {
                outline: 2px solid #3b82f6;
                outline-offset: 1px;
            }
        </style>
    </head>
    <body>
        <noscript>Nodmark needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
