// Safari evaluates this file in the shared page, and passes the argument of completionFunction to the extension.
// It has no top-level const or let, which would throw when the same page is shared again.

function serializePage() {
    // The extension has about 120 MB of memory. The app fetches a larger page itself.
    const maxHtmlLength = 5000000;
    const nonContentSelector = 'script:not([type="application/ld+json"]), style, svg, template, input[type="hidden"]';

    const page = document.cloneNode(true);
    page.querySelectorAll(nonContentSelector).forEach((element) => element.remove());
    const html = page.documentElement.outerHTML;
    return html.length <= maxHtmlLength ? html : null;
}

// eslint-disable-next-line no-var, no-unused-vars -- Safari looks this name up on the global object.
var ExtensionPreprocessingJS = {
    run(extensionArguments) {
        const results = { url: document.URL, title: document.title };
        try {
            const html = document.contentType.includes("html") ? serializePage() : null;
            if (html !== null) {
                results.html = html;
            }
        } finally {
            // Without this call, the extension would wait indefinitely.
            extensionArguments.completionFunction(results);
        }
    },
};
