import { useSelector } from "react-redux";

import type { LiveValues } from "@/domain/appRuntime";
import type { RootState } from "@/store/createStore";

/** Selects from the settings and the other live values. The component renders again only when the selection changes. */
export function useLiveValue<Selection>(selectValue: (liveValues: LiveValues) => Selection): Selection {
    return useSelector((state: RootState) => selectValue(state.liveValues));
}
