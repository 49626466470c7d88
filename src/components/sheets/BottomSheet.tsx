import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, ScrollView, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { SheetFrame } from "@/components/sheets/SheetFrame";
import { AppText } from "@/components/ui/AppText";
import { SheetContext } from "@/context/SheetContext";
import type { SheetProps } from "@/hooks/useSheet";
import { useSheetPresentation } from "@/hooks/useSheetPresentation";
import { createSerialQueue } from "@/utils/async/createSerialQueue";

type BottomSheetProps = SheetProps & {
    title: string;
    /** "content" fits and scrolls its children. "list" is tall and leaves margins and scrolling to its children. */
    layout?: "content" | "list";
    /** Stays visible below `children` while they scroll. */
    footer?: ReactNode;
    children: ReactNode;
};

/**
 * The app's only sheet. `children` are mounted anew for each presentation, so keep form state in a child component,
 * and call `useUnsavedInputGuard` there.
 */
export function BottomSheet(props: BottomSheetProps): ReactNode {
    const isPresented = useSheetPresentation(props.isOpen);
    return isPresented ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({ isOpen, onClose, title, layout = "content", footer, children }: BottomSheetProps): ReactNode {
    const { t } = useTranslation();
    const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    const [sheetScope] = useState(() => ({ enqueuePresentation: createSerialQueue(), setHasUnsavedInput }));

    function requestClose(): void {
        Keyboard.dismiss();
        if (hasUnsavedInput) {
            setIsConfirmingDiscard(!isConfirmingDiscard);
        } else {
            onClose();
        }
    }

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={requestClose}
        >
            <SheetFrame
                isOpen={isOpen}
                title={isConfirmingDiscard ? t("common.discard.title") : title}
                isTall={layout === "list" && !isConfirmingDiscard}
                onRequestClose={requestClose}
            >
                {isConfirmingDiscard && (
                    <View className="gap-2.5 px-5 pb-5">
                        <AppText variant="callout" color="foreground-secondary" className="mb-2">
                            {t("common.discard.message")}
                        </AppText>
                        <Button variant="destructive" label={t("common.discard.confirm")} onPress={onClose} />
                        <Button
                            variant="secondary"
                            label={t("common.discard.cancel")}
                            onPress={() => setIsConfirmingDiscard(false)}
                        />
                    </View>
                )}
                <View className={isConfirmingDiscard ? "hidden" : "shrink grow"}>
                    <SheetContext value={sheetScope}>
                        {layout === "list" ? (
                            children
                        ) : (
                            <ScrollView
                                keyboardShouldPersistTaps="handled"
                                alwaysBounceVertical={false}
                                contentContainerClassName="gap-4 px-5 pb-5"
                            >
                                {children}
                            </ScrollView>
                        )}
                        {footer && <View className="px-5 pb-5 pt-2">{footer}</View>}
                    </SheetContext>
                </View>
            </SheetFrame>
        </Modal>
    );
}
