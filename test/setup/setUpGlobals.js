// Under Node, @exodus/bytes assumes a complete TextDecoder; jest-expo installs one that supports only UTF-8.
globalThis.TextDecoder = require("node:util").TextDecoder;
