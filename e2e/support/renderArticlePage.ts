export type ArticlePage = { title: string; paragraphs: string[] };

/** Returns the HTML of a web page that has site navigation around its article. */
export function renderArticlePage({ title, paragraphs }: ArticlePage): string {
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
