import { extractArticle } from "@/domain/extraction/extractArticle";

const url = "https://coast.example/tides";
const OPENING = "The Moon pulls on the oceans, and the water gathers in two bulges on opposite sides of the Earth.";
const CLOSING = "As the planet turns, each coast passes through both bulges, so most places see two tides a day.";

function extractBody(body: string, head = "<title>How tides work</title>") {
    return extractArticle({ url, html: `<!doctype html><html><head>${head}</head><body>${body}</body></html>` });
}

/** Returns an article with `html` between its two paragraphs. */
function createArticle(html = ""): string {
    return `<article><p>${OPENING}</p>${html}<p>${CLOSING}</p></article>`;
}

function matchErrorCode(code: string): Error {
    return expect.objectContaining({ code });
}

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

describe("pages that are not articles", () => {
    test.each([
        ["pageNeedsConsent", "We use cookies to improve your experience and to personalize advertising."],
        ["pageNeedsConsent", "Wir und unsere Partner verwenden Cookies, um Inhalte zu personalisieren."],
        ["pageNeedsConsent", "Utilizamos cookies propias y de terceros para mejorar nuestros servicios."],
        ["pageNeedsConsent", "当サイトでは、利便性向上のためにCookieを使用しています。"],
        ["pageNeedsConsent", "我们使用 Cookie 来改善您的浏览体验。"],
        ["pageNeedsConsent", "本網站使用 Cookie 以提供更好的瀏覽體驗。"],
        ["pageNeedsConsent", "이 웹사이트는 더 나은 서비스를 위해 쿠키를 사용합니다."],
        ["pageBlocked", "Verify you are human by completing the action below."],
        ["pageBlocked", "Bitte bestätigen Sie, dass Sie ein Mensch sind."],
        ["pageBlocked", "Confirma que no eres un robot para continuar."],
        ["pageBlocked", "あなたが人間であることを確認しています。"],
        ["pageBlocked", "请完成安全验证后继续访问。"],
        ["pageBlocked", "正在驗證您是否是人類。"],
        ["pageBlocked", "아래 작업을 완료하여 사람인지 확인하십시오."],
        ["pageNeedsSignIn", "Please sign in to continue reading."],
        ["pageNeedsSignIn", "Bitte melden Sie sich an, um weiterzulesen."],
        ["pageNeedsSignIn", "Inicia sesión para seguir leyendo."],
        ["pageNeedsSignIn", "続きを読むにはログインしてください。"],
        ["pageNeedsSignIn", "请先登录后再查看此内容。"],
        ["pageNeedsSignIn", "請先登入會員以閱讀全文。"],
        ["pageNeedsSignIn", "이 글을 보려면 로그인이 필요합니다."],
        ["pageNotFound", "The page you are looking for has been moved or deleted."],
        ["pageNotFound", "Die gesuchte Seite wurde leider nicht gefunden."],
        ["pageNotFound", "La página que buscas no existe."],
        ["pageNotFound", "お探しのページは見つかりませんでした。"],
        ["pageNotFound", "抱歉，您访问的页面不存在。"],
        ["pageNotFound", "很抱歉，您要找的頁面不存在。"],
        ["pageNotFound", "요청하신 페이지를 찾을 수 없습니다."],
        ["pageServerError", "Something went wrong. Please try again later."],
        ["pageServerError", "Es ist ein Fehler aufgetreten."],
        ["pageServerError", "Se ha producido un error inesperado."],
        ["pageServerError", "システムエラーが発生しました。"],
        ["pageServerError", "服务器繁忙，请稍后再试。"],
        ["pageServerError", "系統忙碌中，請稍後再試。"],
        ["pageServerError", "일시적인 오류가 발생했습니다."],
    ])("gives %s for a page that only says %j", (code, message) => {
        expect(() => extractBody(`<main><p>${message}</p></main>`)).toThrow(matchErrorCode(code));
    });

    test.each([
        [
            "a cookie dialog over an empty page",
            '<div id="app"></div><dialog><p>We use cookies.</p></dialog>',
            "pageNeedsConsent",
        ],
        ["a sign-in form", '<form><label>Name<input></label><input type="password"></form>', "pageNeedsSignIn"],
        ["a CAPTCHA widget", '<div class="captcha"></div>', "pageBlocked"],
        [
            "a page that a script renders",
            '<noscript>You need to enable JavaScript.</noscript><div id="root"></div>',
            "pageNotArticle",
        ],
        ["a list of links", '<p><a href="/a">Spring tides reach the harbor wall</a></p>'.repeat(20), "pageNotArticle"],
        [
            "a list of teasers",
            '<h2><a href="/a">Spring tides reach the harbor wall</a></h2><p>The town prepares for a wet weekend.</p>'.repeat(
                8,
            ),
            "pageNotArticle",
        ],
        [
            "an empty page with a notice",
            "<noscript><strong>This app does not work properly without scripts enabled.</strong></noscript>",
            "pageNotArticle",
        ],
        ["an empty page with a footer", `<div id="root"></div><footer><p>${OPENING}</p></footer>`, "pageNotArticle"],
        ["a loading message", "<p>Loading, please wait...</p>", "pageNotArticle"],
        [
            "an error that only a heading names",
            "<main><h1>404</h1><p>Sorry, we seem to have lost this one. Start again.</p></main>",
            "pageNotFound",
        ],
        ["an empty page", "", "pageNotArticle"],
        ["undecodable text", `<p>${"\uFFFD\uFFFDa ".repeat(80)}</p>`, "pageUndecodable"],
    ])("refuses %s", (_description, body, code) => {
        expect(() => extractBody(body)).toThrow(matchErrorCode(code));
    });

    test.each(["Just a moment...", "Making sure you're not a bot!"])("refuses a bot check titled %j", (title) => {
        const body = "<p>This will only take a few seconds.</p>";

        expect(() => extractBody(body, `<title>${title}</title>`)).toThrow(matchErrorCode("pageBlocked"));
    });

    test.each([
        ["Spring tide", "The tide peaks at noon today."],
        ["大潮", "今日の正午に満潮を迎える。"],
        [
            "Court limits cookie banners",
            "A banner that only says “We use cookies” does not obtain consent, a court ruled.",
        ],
        ["Cheesecake", "For the base, we use crushed cookies and melted butter."],
        ["CAPTCHA turns 25", "The test was built to tell a human from a robot, and now robots solve it faster."],
        ["Error: ENOSPC in Jest", "The watcher has run out of handles, so raise the limit."],
        ["Error handling in Go", "A function returns an error as its last value, and the caller checks it."],
        ["Anmeldung ohne Passwort", "Passkeys ersetzen das Passwort durch einen Schlüssel auf dem Gerät."],
        ["404 Not Found is thirty", "The status code 404 means that a server has no page at an address."],
    ])("accepts the short article %j", (title, text) => {
        expect(extractBody(`<article><p>${text}</p></article>`, `<title>${title}</title>`)).toEqual({ title, text });
    });

    test("accepts an article that repeats the wording of a cookie prompt", () => {
        const body = `<article><h1>The cookie banner</h1><p>We use cookies, says nearly every site.</p>
            <p>The cookie dates from 1994.</p><p>Privacy law later required consent.</p></article>`;

        expect(extractBody(body, "").text).toContain("The cookie dates from 1994.");
    });

    test("accepts a news brief of one sentence under a cookie dialog", () => {
        const body = `<article><h1>Port closed</h1><p>The port closed on Monday because of a storm.</p></article>
            <dialog><p>We use cookies to improve your experience and to personalize advertising.</p></dialog>`;

        expect(extractBody(body, "").text).toBe("The port closed on Monday because of a storm.");
    });

    test("accepts a teaser that ends with a sign-in prompt", () => {
        expect(extractBody(createArticle("<p>Sign in to continue reading.</p>")).text).toContain(OPENING);
    });
});

describe("limits", () => {
    test("accepts a page that is nested 500 elements deep", () => {
        expect(extractBody(`${"<div>".repeat(497)}<p>${OPENING}</p>`).text).toBe(OPENING);
    });

    test.each([
        ["501 levels", `${"<div>".repeat(498)}<p>${OPENING}</p>`],
        ["a million elements", "<link>".repeat(1_000_000)],
    ])("refuses a page with %s", (_description, body) => {
        expect(() => extractBody(body)).toThrow(matchErrorCode("pageTooLarge"));
    });

    test("refuses a text of more than 2,000,000 characters", () => {
        expect(() => extractBody(`<p>${OPENING.repeat(21_000)}</p>`)).toThrow(matchErrorCode("extractedTextTooLong"));
    });
});
