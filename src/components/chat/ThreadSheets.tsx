import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "@/components/sheets/ConfirmationSheet";
import { MenuSheet } from "@/components/sheets/MenuSheet";
import { TextInputSheet } from "@/components/sheets/TextInputSheet";
import { useToast } from "@/components/ui/useToast";
import { useSheet, type SheetController } from "@/hooks/useSheet";
import type { ChatThread } from "@/models/chat";
import { LIMITS } from "@/models/limits";
import { useDeleteChatThreadMutation, useRenameChatThreadMutation } from "@/store/chatApi";

type ThreadSheetControllers = Record<
    "menuSheet" | "renameSheet" | "deleteSheet",
    SheetController<Pick<ChatThread, "id" | "title">>
>;

/** Holds the state of `ThreadSheets`. */
export function useThreadSheets(): ThreadSheetControllers {
    return { menuSheet: useSheet(), renameSheet: useSheet(), deleteSheet: useSheet() };
}

/** The menu of a thread, with the sheets that rename and delete it. */
export function ThreadSheets({
    menuSheet,
    renameSheet,
    deleteSheet,
    onDeleted,
}: ThreadSheetControllers & { onDeleted?: () => void }): ReactNode {
    const { t } = useTranslation();
    const { reportResult } = useToast();
    const [renameThread] = useRenameChatThreadMutation();
    const [deleteThread] = useDeleteChatThreadMutation();
    const { value: menuThread } = menuSheet;
    const { value: threadToRename } = renameSheet;
    const { value: threadToDelete } = deleteSheet;

    async function confirmDeletion(threadId: string): Promise<void> {
        if (await reportResult(deleteThread(threadId), t("chat.delete.done"))) {
            onDeleted?.();
        }
    }

    return (
        <>
            {menuThread && (
                <MenuSheet
                    {...menuSheet.sheetProps}
                    title={menuThread.title}
                    items={[
                        {
                            label: t("common.rename"),
                            icon: "text-outline",
                            onPress: () => renameSheet.openSheet(menuThread),
                        },
                        {
                            label: t("common.delete"),
                            icon: "trash-outline",
                            isDestructive: true,
                            onPress: () => deleteSheet.openSheet(menuThread),
                        },
                    ]}
                />
            )}
            {threadToRename && (
                <TextInputSheet
                    {...renameSheet.sheetProps}
                    title={t("chat.rename.title")}
                    fieldLabel={t("chat.rename.field")}
                    initialText={threadToRename.title}
                    characterLimit={LIMITS.titleCharacters}
                    onSubmit={(title) => renameThread({ threadId: threadToRename.id, title })}
                />
            )}
            {threadToDelete && (
                <ConfirmationSheet
                    {...deleteSheet.sheetProps}
                    isDestructive
                    title={t("chat.delete.title")}
                    message={t("chat.delete.message", { title: threadToDelete.title })}
                    confirmLabel={t("chat.delete.confirm")}
                    onConfirm={() => confirmDeletion(threadToDelete.id)}
                />
            )}
        </>
    );
}
