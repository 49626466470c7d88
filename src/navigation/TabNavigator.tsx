import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/context/ThemeContext";
import type { TabParamList } from "@/models/navigation";
import { ChatScreen } from "@/screens/tabs/ChatScreen";
import { KnowledgeScreen } from "@/screens/tabs/KnowledgeScreen";
import { LibraryScreen } from "@/screens/tabs/LibraryScreen";
import { SettingsScreen } from "@/screens/tabs/SettingsScreen";

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 54;

const TAB_ICONS: Record<keyof TabParamList, { focused: IconName; unfocused: IconName }> = {
    Library: { focused: "library", unfocused: "library-outline" },
    Knowledge: { focused: "book", unfocused: "book-outline" },
    Chat: { focused: "chatbubble-ellipses", unfocused: "chatbubble-ellipses-outline" },
    Settings: { focused: "settings", unfocused: "settings-outline" },
};

/** The four tabs. */
export function TabNavigator(): ReactNode {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();

    return (
        <Tab.Navigator
            screenOptions={({ route }) => ({
                headerShown: false,
                title: t(`common.tabs.${route.name}`),
                tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
                tabBarInactiveTintColor: colors["foreground-muted"],
                tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
                tabBarLabelStyle: { fontSize: 10, lineHeight: 14 },
                tabBarLabelPosition: "below-icon",
                tabBarIcon: ({ focused }) => (
                    <Icon
                        name={TAB_ICONS[route.name][focused ? "focused" : "unfocused"]}
                        size={24}
                        color={focused ? "primary" : "foreground-muted"}
                    />
                ),
            })}
        >
            <Tab.Screen name="Library" component={LibraryScreen} />
            <Tab.Screen name="Knowledge" component={KnowledgeScreen} />
            <Tab.Screen name="Chat" component={ChatScreen} />
            <Tab.Screen name="Settings" component={SettingsScreen} />
        </Tab.Navigator>
    );
}
