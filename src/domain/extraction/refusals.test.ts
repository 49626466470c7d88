import { createArticle, extractBody, OPENING } from "@test/support/extractionFixtures";

function matchErrorCode(code: string): Error {
    return expect.objectContaining({ code });
}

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
