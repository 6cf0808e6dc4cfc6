<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Quietword demo</title>
        <link rel="stylesheet" href="/inter/wght.css" />
        <style>
            body {
                height: 100vh;
                margin: 0;
                background: #f0f0f0;
                font-family: 'Inter Variable', sans-serif;
            }

            main {
                display: flex;
                flex: 1;
                flex-wrap: wrap;
                justify-content: center;
                gap: 20px 60px;
                padding: 15px;
                overflow: auto;
            }

            figure {
                display: flex;
                flex-direction: column;
                gap: 10px;
                width: min(390px, 100%);
                height: clamp(560px, 100%, 860px);
                margin: 0;
            }

            figcaption {
                display: flex;
                justify-content: space-between;
                padding: 0 15px;
                color: #6d6d6d;
            }

            strong {
                color: #141414;
            }

            iframe {
                flex: 1;
                border: 6px solid #141414;
                border-radius: 30px;
                background: white;
            }
        </style>
    </head>
    <body>
        <main></main>
        <script src="/stage.js"></script>
    </body>
</html>
