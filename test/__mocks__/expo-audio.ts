// Jest substitutes this module for expo-audio, which cannot be imported without its native classes.
import { useState } from "react";

import { createFakePlayer, createFakeRecorder, type FakePlayer } from "@test/fakes/fakeAudioDevices";

export const RecordingPresets = { HIGH_QUALITY: {} };
export const setAudioModeAsync = jest.fn(async () => undefined);
export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const getRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const requestNotificationPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const createAudioPlayer = jest.fn(() => createFakePlayer());
export const useAudioPlayer = jest.fn(useFakePlayer);
export const useAudioRecorder = jest.fn(useFakeRecorder);
export const useAudioPlayerStatus = (player: FakePlayer) => player.currentStatus;

function useFakePlayer() {
    return useState(createFakePlayer)[0];
}

function useFakeRecorder() {
    return useState(createFakeRecorder)[0];
}
