import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/controls/Chip";
import { BottomSheet } from "@/components/sheets/BottomSheet";
import { TagChooser } from "@/components/tag/TagChooser";
import { useSheet } from "@/hooks/useSheet";
import { useAttachTagMutation, useDetachTagMutation, useListArticleTagsQuery } from "@/store/tagApi";

/** An article's tags as chips. Each chip opens the sheet in which they are added and removed. */
export function ArticleTagEditor({ articleId }: { articleId: string }): ReactNode {
    const { t } = useTranslation();
    const { data: tags = [] } = useListArticleTagsQuery(articleId);
    const [attachTag] = useAttachTagMutation();
    const [detachTag] = useDetachTagMutation();
    const sheet = useSheet<"add" | "edit">();

    return (
        <View className="flex-row flex-wrap gap-x-2">
            {tags.map(({ id, name }) => (
                <Chip
                    key={id}
                    label={name}
                    accessibilityLabel={t("tags.editLabel", { name })}
                    onPress={() => sheet.openSheet("edit")}
                />
            ))}
            <Chip
                icon="add"
                label={t("tags.addChip")}
                accessibilityLabel={t("tags.addLabel")}
                onPress={() => sheet.openSheet("add")}
            />
            <BottomSheet {...sheet.sheetProps} title={t("tags.title")}>
                <TagChooser
                    autoFocus={sheet.value === "add"}
                    selectedNames={tags.map((tag) => tag.name)}
                    onAddTag={(name) => attachTag({ articleId, name })}
                    onRemoveTag={(name) => detachTag({ articleId, name })}
                    onDone={sheet.closeSheet}
                />
            </BottomSheet>
        </View>
    );
}
