export const SHARED_PAGE_URL = "https://example.com/tides";

/** The rendered page that Safari hands to the share extension. */
export const SHARED_PAGE_HTML = `<html lang="en"><head><title>Tides explained</title></head><body><article>
<h1>Tides explained</h1>
<p>The Moon pulls on the oceans, and the water on the near side of the Earth rises toward it. A second bulge forms on
the far side, so most coasts see two high tides and two low tides in a little more than a day.</p>
<p>The Sun adds a smaller pull of its own. When the Sun and the Moon line up, at the new moon and the full moon, their
effects combine into spring tides, which rise higher and fall lower than usual.</p>
<p>The shape of a coast matters as much as the sky does. A long, narrowing bay funnels the incoming water, which is why
some harbors see a range of many meters while an enclosed sea barely moves at all.</p>
</article></body></html>`;
