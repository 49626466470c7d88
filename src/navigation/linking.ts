import type { LinkingOptions } from "@react-navigation/native";

import type { RootStackParamList } from "@/models/navigation";

export const linking: LinkingOptions<RootStackParamList> = {
    prefixes: ["tidefolio://"],
    config: {
        initialRouteName: "Tabs",
        screens: {
            Tabs: { screens: { Library: "library", Knowledge: "knowledge", Chat: "chat", Settings: "settings" } },
            Article: "article/:articleId",
            Concept: "concept/:conceptId",
            ChatThread: "thread/:threadId?",
            Camera: "camera",
            Recorder: "recorder",
            ShareGuide: "share-guide",
            Tags: "settings/tags",
            HiddenItems: "settings/hidden",
            ProcessingQueue: "settings/queue",
            ImportExport: "settings/import-export",
            About: "settings/about",
            Licenses: "settings/licenses",
        },
    },
};
