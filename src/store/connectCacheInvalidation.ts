import type { Dispatch } from "@reduxjs/toolkit";

import type { Database } from "@/storage/database";
import { baseApi } from "@/store/baseApi";
import { getInvalidatedTags, type CacheTag } from "@/store/cacheTags";
import type { Unsubscribe } from "@/utils/async/createObservableValue";

const THROTTLE_INTERVAL_MS = 150;

/** Invalidates the queries that each commit affects: the first commit at once, and a run of commits once per interval. */
export function connectCacheInvalidation(database: Database, dispatch: Dispatch): Unsubscribe {
    const pendingTags = new Map<string, CacheTag>();
    let throttleTimer: ReturnType<typeof setTimeout> | undefined;

    function flushPendingTags(): void {
        throttleTimer = undefined;
        if (pendingTags.size === 0) {
            return;
        }
        const tags = [...pendingTags.values()];
        pendingTags.clear();
        throttleTimer = setTimeout(flushPendingTags, THROTTLE_INTERVAL_MS);
        dispatch(baseApi.util.invalidateTags(tags));
    }

    const unsubscribe = database.subscribeToChanges((changes) => {
        for (const tag of changes.flatMap(getInvalidatedTags)) {
            pendingTags.set(`${tag.type}/${tag.id}`, tag);
        }
        if (throttleTimer === undefined) {
            flushPendingTags();
        }
    });

    return () => {
        unsubscribe();
        clearTimeout(throttleTimer);
    };
}
