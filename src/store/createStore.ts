import {
    combineReducers,
    configureStore,
    createAction,
    type EnhancedStore,
    type ThunkDispatch,
    type UnknownAction,
} from "@reduxjs/toolkit";

import type { AppRuntime, LiveValues } from "@/domain/appRuntime";
import { baseApi } from "@/store/baseApi";
import { connectCacheInvalidation } from "@/store/connectCacheInvalidation";
import type { Unsubscribe } from "@/utils/async/createObservableValue";

export type RootState = { api: ReturnType<typeof baseApi.reducer>; liveValues: LiveValues };

export type AppStore = EnhancedStore<RootState> & { dispatch: ThunkDispatch<RootState, AppRuntime, UnknownAction> };

const setLiveValues = createAction<LiveValues>("liveValues/set");

/** Creates the store over a running app. It follows the app's changes once `connectStore` is called. */
export function createStore(runtime: AppRuntime): AppStore {
    function reduceLiveValues(state: LiveValues = readLiveValues(runtime), action: UnknownAction): LiveValues {
        return setLiveValues.match(action) ? action.payload : state;
    }

    return configureStore({
        reducer: combineReducers({ api: baseApi.reducer, liveValues: reduceLiveValues }),
        middleware: (getDefaultMiddleware) =>
            // Both checks walk the whole cache on every action, which is too slow with long lists.
            getDefaultMiddleware({
                thunk: { extraArgument: runtime },
                immutableCheck: false,
                serializableCheck: false,
            }).concat(baseApi.middleware),
    });
}

/** Keeps `store` up to date with the commits and the live values of `runtime`. */
export function connectStore(store: AppStore, runtime: AppRuntime): Unsubscribe {
    function copyLiveValues(): void {
        store.dispatch(setLiveValues(readLiveValues(runtime)));
    }

    const unsubscribeFunctions = [
        connectCacheInvalidation(runtime.database, store.dispatch),
        ...Object.values(runtime.liveValues).map((liveValue) => liveValue.subscribe(copyLiveValues)),
    ];
    copyLiveValues();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

function readLiveValues(runtime: AppRuntime): LiveValues {
    const entries = Object.entries(runtime.liveValues).map(([key, liveValue]) => [key, liveValue.getValue()]);
    return Object.fromEntries(entries) as LiveValues;
}
