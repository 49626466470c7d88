import { useIsFocused } from "@react-navigation/native";
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatTimecode } from "@/components/capture/formatTimecode";
import { IconButton } from "@/components/controls/IconButton";
import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useToast } from "@/components/ui/useToast";

const SKIP_SECONDS = 15;
/** A player that has reached the end can report a position slightly before it. */
const END_TOLERANCE_SECONDS = 0.5;

type AudioAttachmentProps = {
    uri: string;
    /** Shown until the player has read the duration from the file. */
    savedDurationSeconds: number;
};

/** Plays a recording while its screen is in front. */
export function AudioAttachment({ uri, savedDurationSeconds }: AudioAttachmentProps): ReactNode {
    const { t } = useTranslation();
    const { showToast } = useToast();
    const isFocused = useIsFocused();
    const player = useAudioPlayer(uri);
    const { playing, currentTime, duration, error } = useAudioPlayerStatus(player);
    const durationSeconds = duration || savedDurationSeconds;

    useEffect(() => {
        if (playing && !isFocused) {
            player.pause();
        }
    }, [playing, isFocused, player]);

    async function togglePlayback(): Promise<void> {
        if (playing) {
            player.pause();
            return;
        }
        await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "doNotMix" });
        if (currentTime >= durationSeconds - END_TOLERANCE_SECONDS) {
            await player.seekTo(0);
        }
        player.play();
    }

    function reportPlaybackFailure(playbackError: unknown): void {
        console.error("The audio player failed", playbackError);
        showToast({ message: t("add.attachment.playbackFailed"), isError: true });
    }

    function skipBy(offsetSeconds: number): void {
        player.seekTo(Math.min(Math.max(currentTime + offsetSeconds, 0), durationSeconds)).catch(reportPlaybackFailure);
    }

    if (error) {
        return <Notice tone="danger" icon="alert-circle-outline" message={t("add.attachment.unreadable")} />;
    }
    return (
        <Card className="flex-row items-center py-3 pl-3 pr-1">
            <Touchable
                aria-label={t(playing ? "add.attachment.pause" : "add.attachment.play")}
                onPress={() => togglePlayback().catch(reportPlaybackFailure)}
                className="h-11 w-11 items-center justify-center rounded-full bg-primary"
            >
                <Icon name={playing ? "pause" : "play"} color="on-primary" />
            </Touchable>
            <View className="ml-3 mr-1 flex-1 gap-1.5 pt-1.5">
                <ProgressBar
                    label={t("add.attachment.position")}
                    fraction={durationSeconds > 0 ? currentTime / durationSeconds : 0}
                />
                <AppText variant="metadata" color="foreground-muted" style={{ fontVariant: ["tabular-nums"] }}>
                    {t("add.attachment.timecode", {
                        position: formatTimecode(currentTime),
                        duration: formatTimecode(durationSeconds),
                    })}
                </AppText>
            </View>
            <IconButton
                icon="play-back-outline"
                size={20}
                label={t("add.attachment.skipBack", { seconds: SKIP_SECONDS })}
                onPress={() => skipBy(-SKIP_SECONDS)}
            />
            <IconButton
                icon="play-forward-outline"
                size={20}
                label={t("add.attachment.skipForward", { seconds: SKIP_SECONDS })}
                onPress={() => skipBy(SKIP_SECONDS)}
            />
        </Card>
    );
}
