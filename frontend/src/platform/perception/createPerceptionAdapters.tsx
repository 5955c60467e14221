import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { VisionCamera } from 'react-native-vision-camera';

import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import AttachedPreview from '@/platform/perception/AttachedPreview';
import { watchDeviceTilt } from '@/platform/perception/deviceTilt';
import { createFrameSource } from '@/platform/perception/frameSource';
import { loadTfliteModel } from '@/platform/perception/tfliteModel';
import { createVisionCamera } from '@/platform/perception/visionCamera';
import type { Unsubscribe } from '@/ports/core';
import type { PerceptionAdapters } from '@/ports/perception';

const KEEP_AWAKE_TAG = 'obstacleDetection';

/** Both calls reject on Android while the app has no activity, and so no screen to keep awake. */
function keepScreenAwake(): Unsubscribe {
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(console.warn);
  return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(console.warn);
}

export function createPerceptionAdapters(): PerceptionAdapters {
  const previewOutput = VisionCamera.createPreviewOutput();

  function CameraPreview(): ReactNode {
    // Android detaches the views of a covered screen without unmounting them.
    return useIsScreenFocused() && <AttachedPreview previewOutput={previewOutput} />;
  }

  return {
    frameSource: createFrameSource(createVisionCamera(previewOutput), loadTfliteModel),
    CameraPreview,
    watchTilt: watchDeviceTilt,
    keepScreenAwake,
  };
}
