import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { AudioOptions } from "@/components/add/AudioOptions";
import { InputKindPicker, type InputKind } from "@/components/add/InputKindPicker";
import { PdfOptions } from "@/components/add/PdfOptions";
import { PhotoOptions } from "@/components/add/PhotoOptions";
import { TypedInputForm } from "@/components/add/TypedInputForm";
import { useUnsavedInputGuard } from "@/context/SheetContext";

export type Drafts = { url: string; text: string };

type AddFormProps = { drafts: Drafts; onChangeDrafts: (changes: Partial<Drafts>) => void; onDone: () => void };

/** The content of the Add sheet: the five kinds of input, and the controls of the selected one. */
export function AddForm({ drafts, onChangeDrafts, onDone }: AddFormProps): ReactNode {
    const [kind, setKind] = useState<InputKind>(drafts.text === "" ? "url" : "text");
    useUnsavedInputGuard(drafts.url.trim() !== "" || drafts.text.trim() !== "");

    return (
        <>
            <InputKindPicker selectedKind={kind} onSelectKind={setKind} />
            {/* The minimum height keeps the picker under the thumb when the kind changes. */}
            <View className="min-h-[146px] justify-between gap-4">
                {(kind === "url" || kind === "text") && (
                    <TypedInputForm
                        key={kind}
                        kind={kind}
                        draft={drafts[kind]}
                        onChangeDraft={(draft) => onChangeDrafts({ [kind]: draft })}
                        onDone={onDone}
                    />
                )}
                {kind === "pdf" && <PdfOptions onDone={onDone} />}
                {kind === "photo" && <PhotoOptions onDone={onDone} />}
                {kind === "audio" && <AudioOptions onDone={onDone} />}
            </View>
        </>
    );
}
