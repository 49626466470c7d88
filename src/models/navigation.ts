import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
    Library: { sheet?: "add" } | undefined;
    Knowledge: undefined;
    Chat: undefined;
    Settings: undefined;
};

export type RootStackParamList = {
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    /** `excerpt` is a substring of the translated or the original text. The reader scrolls to it and highlights it. */
    Article: { articleId: string; excerpt?: string };
    Concept: { conceptId: string };
    /** Without `threadId`, the thread is created with its first question. */
    ChatThread: { threadId?: string } | undefined;
    Camera: undefined;
    Recorder: { spokenLang?: string } | undefined;
    ShareGuide: undefined;
    Tags: undefined;
    HiddenItems: undefined;
    ProcessingQueue: undefined;
    ImportExport: undefined;
    About: undefined;
    Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;
