// Under Node, @exodus/bytes assumes a complete TextDecoder; jest-expo installs one that supports only UTF-8.
globalThis.TextDecoder = require("node:util").TextDecoder;

// Only .tsx files render, and the others start faster without the rendering libraries.
if (expect.getState().testPath.endsWith(".tsx")) {
    require("./setUpRendering");
}
