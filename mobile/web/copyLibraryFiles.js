// Puts into public/ the files that a library would otherwise fetch from a CDN, or that Metro can't bundle.
const { cpSync } = require('node:fs');
const { dirname } = require('node:path');

// It must be the very version that barcode-detector depends on.
const scanner = require.resolve('zxing-wasm/reader/zxing_reader.wasm', {
    paths: [require.resolve('barcode-detector')]
});
cpSync(scanner, 'public/zxing_reader.wasm');
cpSync(dirname(require.resolve('@fontsource-variable/inter/wght.css')), 'public/inter', {
    recursive: true,
    filter: (path) => /(inter|files|[\\/]wght\.css|-wght-normal\.woff2|LICENSE)$/.test(path)
});
