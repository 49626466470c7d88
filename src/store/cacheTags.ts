import type { EntityChange, EntityType } from "@/models/recordTypes";

export type CacheTag = { type: EntityType; id: string };

/** Tag that is invalidated when the entity with `id` changes. */
export function getEntityTag(type: EntityType, id: string): CacheTag {
    return { type, id };
}

/** Tag that is invalidated when an entity of `type` that refers to `parentId` changes. */
export function getChildrenTag(type: EntityType, parentId: string): CacheTag {
    return { type, id: `parent:${parentId}` };
}

/** Tag that is invalidated when an entity of `type` is inserted or deleted, but not when one is updated. */
export function getMembershipTag(type: EntityType): CacheTag {
    return { type, id: "membership" };
}

/** Tag that is invalidated by every change to an entity of `type`. */
export function getAnyChangeTag(type: EntityType): CacheTag {
    return { type, id: "anyChange" };
}

/** Returns every tag that `change` invalidates. */
export function getInvalidatedTags({ type, id, operation, parentIds = [] }: EntityChange): CacheTag[] {
    return [
        getEntityTag(type, id),
        getAnyChangeTag(type),
        ...parentIds.map((parentId) => getChildrenTag(type, parentId)),
        ...(operation === "update" ? [] : [getMembershipTag(type)]),
    ];
}
