import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

export type ArticlePage = { title: string; paragraphs: string[] };

type ArticleServer = {
    /** Serves `article` as a web page, and returns its URL. */
    serveArticle(article: ArticlePage): string;
    stopServer(): void;
};

/** Starts a site on a free loopback port. It sends no CORS headers, so the preview reaches it only through the relay. */
export async function startArticleServer(): Promise<ArticleServer> {
    const htmlByPath = new Map<string, string>();
    const server = createServer((request, response) => {
        const html = htmlByPath.get(request.url ?? "");
        response.writeHead(html ? 200 : 404, { "content-type": "text/html; charset=utf-8" }).end(html);
    });
    await once(server.listen(0, "127.0.0.1"), "listening");

    return {
        serveArticle(article) {
            const path = `/articles/${htmlByPath.size}`;
            htmlByPath.set(path, renderArticlePage(article));
            return `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`;
        },
        stopServer() {
            server.closeAllConnections();
            server.close();
        },
    };
}

function renderArticlePage({ title, paragraphs }: ArticlePage): string {
    return `<!doctype html>
        <html>
            <head><title>${title}</title></head>
            <body>
                <nav><a href="/">Home</a> <a href="/subscribe">Subscribe</a></nav>
                <article><h1>${title}</h1>${paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join("")}</article>
                <footer>All rights reserved.</footer>
            </body>
        </html>`;
}
