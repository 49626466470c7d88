<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Tidefolio</title>
        <link rel="stylesheet" href="/preview.css" />
        <!-- server/startDevServer.ts copies these files to vendor/. -->
        <link rel="icon" href="/vendor/icon.png" />
        <script defer src="/vendor/sqlite3.js"></script>
        <script type="importmap">
            { "imports": { "unpdf": "/vendor/unpdf/index.mjs", "unpdf/pdfjs": "/vendor/unpdf/pdfjs.mjs" } }
        </script>
        <script>
            globalThis.importPdfLibrary = () => import("unpdf");
            // SQLite warns that OPFS is unavailable, although the preview does not use it.
            globalThis.sqlite3ApiConfig = { warn: console.debug };
        </script>
    </head>
    <body>
        <div id="root">
            <p id="build-notice">Building Tidefolio. The first start takes up to a minute.</p>
        </div>
    </body>
</html>
