import { once } from "node:events";
import { createServer, request, type IncomingHttpHeaders, type IncomingMessage, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import { runInThisContext } from "node:vm";

import { relayPage } from "@dev/server/relayPage";

const PREVIEW_HEADERS = { "sec-fetch-site": "same-origin" };

const servers: ReturnType<typeof createServer>[] = [];

// The Jest preset installs expo/fetch, but the relay runs on the fetch of Node.js.
globalThis.fetch = runInThisContext("fetch");

afterEach(() => {
    for (const server of servers.splice(0)) {
        server.closeAllConnections();
        server.close();
    }
});

async function startServer(listener: RequestListener): Promise<string> {
    const server = createServer(listener).listen(0, "127.0.0.1");
    servers.push(server);
    await once(server, "listening");
    return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

async function requestRelay(url: string, headers: IncomingHttpHeaders = PREVIEW_HEADERS, method = "GET") {
    const relayUrl = `${await startServer(relayPage)}/relay?url=${encodeURIComponent(url)}`;
    const [response] = await once(request(relayUrl, { method, headers }).end(), "response");
    return response as IncomingMessage;
}

function parseRelayedPage(response: IncomingMessage): unknown {
    return JSON.parse(String(response.headers["x-relayed-page"]));
}

test("passes the bytes and the declared charset through unchanged", async () => {
    const siteUrl = await startServer((_, response) => {
        response.writeHead(200, { "content-type": "text/html; charset=shift_jis" }).end(Buffer.from([0x92, 0xaa]));
    });

    const response = await requestRelay(siteUrl);

    expect(parseRelayedPage(response)).toMatchObject({ headers: { "content-type": "text/html; charset=shift_jis" } });
    expect([...(await buffer(response))]).toEqual([0x92, 0xaa]);
});

test("reports the status and the URL at the end of a redirect", async () => {
    const siteUrl = await startServer(({ url }, response) => {
        response.writeHead(url === "/short" ? 302 : 404, { location: "/article" }).end();
    });

    const response = await requestRelay(`${siteUrl}/short`);

    expect(parseRelayedPage(response)).toMatchObject({ status: 404, url: `${siteUrl}/article` });
});

test("forwards cookies in neither direction", async () => {
    const siteUrl = await startServer(({ headers }, response) => {
        response.writeHead(200, { "set-cookie": "site=1" }).end(headers.cookie ?? "no cookie");
    });

    const response = await requestRelay(siteUrl, { ...PREVIEW_HEADERS, cookie: "preview=1" });

    expect(String(await buffer(response))).toBe("no cookie");
    expect(JSON.stringify(response.headers)).not.toContain("cookie");
});

test("stops downloading an endless page when the app aborts at its byte limit", async () => {
    let siteClosure: Promise<unknown> | undefined;
    const siteUrl = await startServer((_, response) => {
        siteClosure = once(response, "close");
        response.write("x".repeat(100_000));
    });
    const response = await requestRelay(siteUrl);
    await once(response, "data");

    response.destroy();

    await expect(siteClosure).resolves.toEqual([]);
});

test("answers 502 when the site drops the connection", async () => {
    const siteUrl = await startServer(({ socket }) => socket.destroy());

    expect((await requestRelay(siteUrl)).statusCode).toBe(502);
});

test.each([
    ["another site", { "sec-fetch-site": "cross-site" }, "GET"],
    ["another local port", { "sec-fetch-site": "same-site" }, "GET"],
    ["a client that is not a browser", {}, "GET"],
    ["another host name", { ...PREVIEW_HEADERS, host: "preview.example" }, "GET"],
    ["a form", PREVIEW_HEADERS, "POST"],
])("refuses a request from %s", async (_, headers, method) => {
    const handleRequest = jest.fn();

    const response = await requestRelay(await startServer(handleRequest), headers, method);

    expect(response.statusCode).toBe(403);
    expect(handleRequest).not.toHaveBeenCalled();
});

test("refuses a URL that is not HTTP or HTTPS", async () => {
    expect((await requestRelay("data:text/plain,hello")).statusCode).toBe(400);
});
