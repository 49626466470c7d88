import type { Tag } from "@/models/tag";

/** Returns the one of two conflicting tags that every device keeps: the one edited last, else the lower ID. */
export function selectSurvivingTag(first: Tag, second: Tag): Tag {
    if (first.userUpdatedAt !== second.userUpdatedAt) {
        return first.userUpdatedAt > second.userUpdatedAt ? first : second;
    }
    return first.id < second.id ? first : second;
}
