import type { ReactNode } from "react";

import { ConceptActionSheets } from "@/components/concept/ConceptActionSheets";
import { ConceptPageView } from "@/components/concept/ConceptPageView";
import { HiddenConceptState } from "@/components/concept/HiddenConceptState";
import { StackScreen } from "@/components/layout/StackScreen";
import { ConceptSkeleton } from "@/components/skeletons/ConceptSkeleton";
import { DeletedState } from "@/components/ui/DeletedState";
import { LoadErrorState } from "@/components/ui/LoadErrorState";
import { useSheet } from "@/hooks/useSheet";
import type { RootScreenProps } from "@/models/navigation";
import { useGetConceptPageQuery } from "@/store/conceptApi";

/** A concept page. After a merge it shows the target. */
export function ConceptScreen({ route }: RootScreenProps<"Concept">): ReactNode {
    const { currentData: page, isError, refetch } = useGetConceptPageQuery(route.params.conceptId);
    const menuSheet = useSheet();

    if (page === undefined) {
        return (
            <StackScreen isTinted={!isError}>
                {isError ? <LoadErrorState onRetry={refetch} /> : <ConceptSkeleton />}
            </StackScreen>
        );
    }
    if (page === null || page.hidden) {
        return (
            <StackScreen>
                {page ? <HiddenConceptState concept={page} /> : <DeletedState namespace="concept" />}
            </StackScreen>
        );
    }
    return (
        <>
            <ConceptPageView key={page.id} page={page} onOpenMenu={menuSheet.openSheet} />
            <ConceptActionSheets page={page} menuProps={menuSheet.sheetProps} />
        </>
    );
}
