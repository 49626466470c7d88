const MIN_DRAG_DISTANCE = 10;

/** A mouse drag ends with a click, unlike a swipe on a phone. That click would open the row that was swiped. */
export function suppressClickAfterDrag(): void {
    let pointerDownX = 0;
    addEventListener("pointerdown", (event) => (pointerDownX = event.clientX), { capture: true });
    addEventListener(
        "click",
        (event) => {
            const isPointerClick = event.detail > 0;
            if (isPointerClick && Math.abs(event.clientX - pointerDownX) >= MIN_DRAG_DISTANCE) {
                event.stopPropagation();
            }
        },
        { capture: true },
    );
}
