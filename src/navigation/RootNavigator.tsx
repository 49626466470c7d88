import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTheme } from "@/context/ThemeContext";
import type { RootStackParamList } from "@/models/navigation";
import { linking } from "@/navigation/linking";
import { TabNavigator } from "@/navigation/TabNavigator";
import { CameraScreen } from "@/screens/capture/CameraScreen";
import { RecorderScreen } from "@/screens/capture/RecorderScreen";
import { ArticleScreen } from "@/screens/details/ArticleScreen";
import { ChatThreadScreen } from "@/screens/details/ChatThreadScreen";
import { ConceptScreen } from "@/screens/details/ConceptScreen";
import { AboutScreen } from "@/screens/settings/AboutScreen";
import { HiddenItemsScreen } from "@/screens/settings/HiddenItemsScreen";
import { ImportExportScreen } from "@/screens/settings/ImportExportScreen";
import { LicensesScreen } from "@/screens/settings/LicensesScreen";
import { ProcessingQueueScreen } from "@/screens/settings/ProcessingQueueScreen";
import { ShareGuideScreen } from "@/screens/settings/ShareGuideScreen";
import { TagsScreen } from "@/screens/settings/TagsScreen";

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The root stack: the tabs, and every screen that is pushed over them. */
export function RootNavigator(): ReactNode {
    const { t } = useTranslation();
    const { colors, scheme } = useTheme();
    const navigationTheme: Theme = {
        dark: scheme === "dark",
        fonts: DefaultTheme.fonts,
        colors: {
            primary: colors.primary,
            background: colors.background,
            card: colors.surface,
            text: colors.foreground,
            border: colors.border,
            notification: colors.danger,
        },
    };

    return (
        <NavigationContainer linking={linking} theme={navigationTheme}>
            <Stack.Navigator screenOptions={{ headerShown: false, title: t("common.appName") }}>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Screen name="Article" component={ArticleScreen} />
                <Stack.Screen name="Concept" component={ConceptScreen} />
                <Stack.Screen name="ChatThread" component={ChatThreadScreen} />
                <Stack.Screen name="ShareGuide" component={ShareGuideScreen} />
                <Stack.Screen name="Tags" component={TagsScreen} />
                <Stack.Screen name="HiddenItems" component={HiddenItemsScreen} />
                <Stack.Screen name="ProcessingQueue" component={ProcessingQueueScreen} />
                <Stack.Screen name="ImportExport" component={ImportExportScreen} />
                <Stack.Screen name="About" component={AboutScreen} />
                <Stack.Screen name="Licenses" component={LicensesScreen} />
                {/* Pushed, not presented as native modals, which would cover toasts and collide with a closing sheet. */}
                <Stack.Group screenOptions={{ animation: "slide_from_bottom", gestureEnabled: false }}>
                    <Stack.Screen name="Camera" component={CameraScreen} />
                    <Stack.Screen name="Recorder" component={RecorderScreen} />
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
}
