// public/index.html defines these globals.
declare function sqlite3InitModule(): Promise<import("@sqlite.org/sqlite-wasm").Sqlite3Static>;
declare function importPdfLibrary(): Promise<typeof import("unpdf")>;
