import { useEffect, useEffectEvent, useImperativeHandle, type Ref } from "react";

export const PHOTO_URI = "file:///cache/photo.jpg";

export const Camera = {
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
};

/** Replaces the view of expo-camera. It is ready at once, and every picture is `PHOTO_URI`. */
export function CameraView({ ref, onCameraReady }: { ref: Ref<unknown>; onCameraReady: () => void }): null {
    const reportReady = useEffectEvent(onCameraReady);
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: PHOTO_URI }) }));
    useEffect(() => reportReady(), []);
    return null;
}
