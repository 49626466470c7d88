import { extractArticle } from "@/domain/extraction/extractArticle";
import { CLOSING, createArticle, extractBody, OPENING, url } from "@test/support/extractionFixtures";

describe("structure", () => {
    test.each([
        ["headings", "<h2>Spring tides</h2><h3>Timing</h3>", "## Spring tides\n\n### Timing"],
        [
            "nested lists",
            "<ul><li>Flood<ul><li>Slack</li></ul></li><li><p>Ebb</p></li></ul>",
            "- Flood\n  - Slack\n- Ebb",
        ],
        ["numbered lists", '<ol start="3"><li>Flood</li><li>Ebb</li></ol>', "3. Flood\n4. Ebb"],
        [
            "quotes",
            "<blockquote><p>Time and tide wait for no one.</p></blockquote>",
            "> Time and tide wait for no one.",
        ],
        [
            "code",
            '<pre><code>if (high) {\n  sail(); <span class="comment">// now</span>\n}</code></pre>',
            "```\nif (high) {\n  sail(); // now\n}\n```",
        ],
        [
            "code with one element per line",
            "<pre><div>flood()</div><div>  ebb()</div></pre>",
            "```\nflood()\n  ebb()\n```",
        ],
        ["code in a wrapper with a toolbar", '<div class="code-toolbar"><pre>ebb()</pre></div>', "```\nebb()\n```"],
        [
            "tables",
            "<table><tr><th>Port</th><th>Range</th></tr><tr><td>Brest</td><td>7 m</td></tr></table>",
            "| Port | Range |\n| Brest | 7 m |",
        ],
        [
            "inline markup",
            '<p>Ebb &amp; <em>flow</em>, said <a class="author" href="/n">Newton</a>.</p>',
            "Ebb & flow, said Newton.",
        ],
        ["Japanese without ruby text", "<p><ruby>潮<rt>しお</rt></ruby>が\n  満ちる。</p>", "潮が満ちる。"],
        [
            "a section whose ID resembles boilerplate",
            '<section id="social-effects"><h2>Social effects</h2><p>Ports grow.</p></section>',
            "## Social effects\n\nPorts grow.",
        ],
        [
            "a formula",
            '<p>The force falls with <math alttext="r^3"><msup><mi>r</mi><mn>3</mn></msup></math>.</p>',
            "The force falls with r^3.",
        ],
        [
            "a year before a footnote marker",
            '<p>It opened in 1966<sup><a href="#n">2</a></sup>.</p>',
            "It opened in 1966.",
        ],
        ["a year before a footnote link", '<p>It rose in 1953<a href="#n">1</a>.</p>', "It rose in 1953."],
        [
            "a heading beside an edit link",
            '<div><h2>History</h2><span>[<a href="/edit">edit</a>]</span></div>',
            "## History",
        ],
        ["a heading whose class resembles a page header", '<h2 class="header-anchor">History</h2>', "## History"],
        ["a heading whose anchor resembles boilerplate", '<h2><span id="Cookies">Cookies</span></h2>', "## Cookies"],
        ["a heading without its permalink", '<h2>Usage<a href="#usage">¶</a></h2>', "## Usage"],
        ["code with line break elements", "<pre>flood()<br>ebb()</pre>", "```\nflood()\nebb()\n```"],
        [
            "a comment outside a code element",
            '<pre>ebb() <span class="hljs-comment">// now</span></pre>',
            "```\nebb() // now\n```",
        ],
        [
            "code without its line numbers",
            "<table><tr><td><pre>1</pre></td><td><pre>ebb()</pre></td></tr></table>",
            "```\nebb()\n```",
        ],
        ["code in a scrolling wrapper", '<div class="overflow-x-scroll"><pre>ebb()</pre></div>', "```\nebb()\n```"],
        ["a warning", '<aside class="warning"><p>Never anchor here.</p></aside>', "> Never anchor here."],
        ["a checklist", '<ul><li><label><input type="checkbox">2 eggs</label></li></ul>', "- 2 eggs"],
        ["an illustrated step", '<ol><li><div><img src="a.jpg"><p>Let it cool.</p></div></li></ol>', "1. Let it cool."],
        [
            "a formula that is shown as an image",
            '<p>It is <span style="display: none"><math alttext="{\\displaystyle r^3}"></math></span><img>.</p>',
            "It is r^3.",
        ],
        ["an exponent", "<p>It holds 10<sup>9</sup> tonnes.</p>", "It holds 10⁹ tonnes."],
    ])("preserves %s", (_description, html, expected) => {
        expect(extractBody(createArticle(html)).text).toBe(`${OPENING}\n\n${expected}\n\n${CLOSING}`);
    });

    test("reads a page without html, head and body tags", () => {
        expect(extractArticle({ url, html: `<title>Tides</title><p>${OPENING}` })).toEqual({
            title: "Tides",
            text: OPENING,
        });
    });

    test("joins the sections of an article that each have their own wrappers", () => {
        const createRow = (text: string) =>
            `<div class="row"><div class="column"><div class="prose"><p>${text}</p><p>${text}</p></div></div></div>`;

        const { text } = extractBody(`<main>${createRow(OPENING.repeat(9))}${createRow(CLOSING)}</main>`);

        expect(text).toContain(CLOSING);
    });
});

describe("boilerplate", () => {
    test.each([
        ["scripts", "<script>trackReader()</script>"],
        ["navigation", "<nav>Home and news</nav>"],
        ["hidden text", "<p hidden>This sentence is not shown.</p>"],
        ["captions", '<figure><img src="a.jpg"><figcaption>The harbor at dawn.</figcaption></figure>'],
        ["image credits", "<p>Photo: Coast Archive</p>"],
        ["advertisement labels", "<p>Anzeige</p>"],
        ["newsletter boxes", '<div class="newsletterBox"><p>Get the best of the coast, every week.</p></div>'],
        ["cross-references", '<p>Read more: <a href="/waves">Waves</a></p>'],
        ["link lists", '<h3>Elsewhere</h3><ul><li><a href="/a">Waves</a></li><li><a href="/b">Winds</a></li></ul>'],
    ])("removes %s", (_description, html) => {
        expect(extractBody(createArticle(html)).text).toBe(`${OPENING}\n\n${CLOSING}`);
    });

    test("keeps an article whose wrapper has the name of boilerplate", () => {
        expect(extractBody(`<div class="share-layout">${createArticle()}</div>`).text).toBe(`${OPENING}\n\n${CLOSING}`);
    });

    test("ignores a cookie dialog that is longer than the article", () => {
        const dialog = `<div id="cookie-dialog" role="dialog">${"<p>We use cookies to measure visits, to improve this site and to show advertising.</p>".repeat(8)}</div>`;

        expect(extractBody(dialog + createArticle()).text).toBe(`${OPENING}\n\n${CLOSING}`);
    });
});

test.each([
    ["<title>How tides work | The Coast Post</title>", "", "How tides work"],
    ["<title>Coast – Tides</title>", "", "Tides"],
    [
        "<title>Why the sea rises – and falls - Post</title>",
        "<h1>Why the sea rises – and falls</h1>",
        "Why the sea rises – and falls",
    ],
    ["<title>潮汐是怎样形成的_科学频道_海岸网</title>", "", "潮汐是怎样形成的"],
    ['<meta property="og:title" content="Ebb &amp; flow"><title>Home</title>', "", "Ebb & flow"],
    ["", "<h1>How tides work</h1>", "How tides work"],
    ["", "", ""],
])("takes the title from %j and %j", (head, heading, expected) => {
    expect(extractBody(heading + createArticle(), head).title).toBe(expected);
});
