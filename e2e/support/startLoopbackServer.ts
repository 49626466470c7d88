import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

type LoopbackServer = {
    /** Serves the UTF-8 `body` at a new path, and returns its URL. */
    serveFile(mimeType: string, body: string | Buffer): string;
    stopServer(): void;
};

/** Starts an HTTP server on a free port. It sends no CORS headers, so the app can read it only through the relay. */
export async function startLoopbackServer(): Promise<LoopbackServer> {
    const filesByPath = new Map<string, { mimeType: string; body: string | Buffer }>();
    const server = createServer((request, response) => {
        const file = filesByPath.get(request.url ?? "");
        if (file) {
            response.writeHead(200, { "content-type": `${file.mimeType}; charset=utf-8` }).end(file.body);
        } else {
            response.writeHead(404).end();
        }
    });
    await once(server.listen(0, "127.0.0.1"), "listening");

    return {
        serveFile(mimeType, body) {
            const path = `/files/${filesByPath.size}`;
            filesByPath.set(path, { mimeType, body });
            return `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`;
        },
        stopServer() {
            server.closeAllConnections();
            server.close();
        },
    };
}
