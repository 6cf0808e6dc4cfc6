<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="theme-color" content="#FFFFFF" />
        <title>Quietword</title>
        <link rel="manifest" href="/manifest.webmanifest" />
        <link rel="apple-touch-icon" href="/icons/192.png" />
        <link rel="stylesheet" href="/inter/wght.css" />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                margin: 0;
                overflow: hidden;
            }
            #root {
                display: flex;
            }
            #root:empty::before {
                content: 'Quietword';
                margin: auto;
                color: #d42430;
                font:
                    700 30px system-ui,
                    sans-serif;
            }
            /* On a slow connection this shows for many seconds, and must not look stuck. */
            #root:empty::after {
                content: '';
                position: fixed;
                inset: 110px 0 0;
                width: 22px;
                height: 22px;
                margin: auto;
                border: 3px solid #f0f0f0;
                border-top-color: #d42430;
                border-radius: 50%;
                animation: turn 1s linear infinite;
            }
            @keyframes turn {
                to {
                    rotate: 1turn;
                }
            }
        </style>
    </head>
    <body>
        <noscript>Quietword needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
