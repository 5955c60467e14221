import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { callback } from 'react-native-nitro-modules';
import {
  type CameraPreviewOutput,
  NativePreviewView,
  type PreviewView,
} from 'react-native-vision-camera';

type Props = { previewOutput: CameraPreviewOutput };

/** Connects `view` to `previewOutput` until the result is called. */
function attachOutput(view: PreviewView, previewOutput: CameraPreviewOutput): () => void {
  view.previewOutput = previewOutput;
  return () => void (view.previewOutput = undefined);
}

/**
 * Shows `previewOutput`, and detaches it on unmount, which VisionCamera does not do. On Android the
 * camera's next start would wait for the removed view's surface and deliver no frame to detection.
 */
export default function AttachedPreview({ previewOutput }: Props): ReactNode {
  const [view, setView] = useState<PreviewView>();
  const [hybridRef] = useState(() => callback((nativeView: PreviewView) => setView(nativeView)));
  useEffect(() => view && attachOutput(view, previewOutput), [view, previewOutput]);

  // Android's default SurfaceView cannot be clipped to the tile's rounded corners.
  return (
    <NativePreviewView
      hybridRef={hybridRef}
      resizeMode="cover"
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
    />
  );
}
