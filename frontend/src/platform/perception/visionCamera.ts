import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import {
  type CameraFrameOutput,
  type CameraPreviewOutput,
  type CameraSession,
  CommonResolutions,
  VisionCamera,
} from 'react-native-vision-camera';
import { isResizerAvailable } from 'react-native-vision-camera-resizer';

import type { RgbImage } from '@/domain/perception/types';
import { createFrameGrabber } from '@/platform/perception/frameGrabber';
import type { Camera } from '@/platform/perception/vision';

const FRAME_RATE = 30;
const JPEG_QUALITY = 80;

type Connection = {
  session: CameraSession;
  output: CameraFrameOutput;
  captureFrame: Camera['captureFrame'];
};

async function createConnection(): Promise<Connection> {
  if (!isResizerAvailable())
    throw new Error('This device has no GPU support for the frame resizer');
  const output = VisionCamera.createFrameOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    // The iOS resizer takes only full-range YUV. The Android one imports a GPU buffer.
    pixelFormat: Platform.OS === 'ios' ? 'yuv' : 'native',
    dropFramesWhileBusy: true,
    allowDeferredStart: false,
    enablePhysicalBufferRotation: false,
    enablePreviewSizedOutputBuffers: false,
    enableCameraMatrixDelivery: false,
  });
  // The phone is worn in portrait. Any other roll pauses detection.
  output.outputOrientation = 'up';
  const captureFrame = await createFrameGrabber(output);
  return { session: await VisionCamera.createCameraSession(false), output, captureFrame };
}

async function encodeJpeg({ width, height, pixels }: RgbImage): Promise<Uint8Array> {
  const image = await Images.loadFromRawPixelDataAsync({
    width,
    height,
    buffer: pixels.buffer,
    pixelFormat: 'RGB',
  });
  try {
    return new Uint8Array((await image.toEncodedImageDataAsync('jpg', JPEG_QUALITY)).buffer);
  } finally {
    image.dispose();
  }
}

/** The back camera. Its session belongs to no component, so it also runs behind other screens. */
export function createVisionCamera(previewOutput: CameraPreviewOutput): Camera {
  /** Runs starts and stops in the order of their calls. */
  const mutex = new Mutex();
  let connection: Connection | null = null;

  async function startSession(): Promise<void> {
    connection ??= await createConnection();
    const { session, output } = connection;
    // Configuring again also recovers a session that has failed.
    await session.configure([
      {
        input: 'back',
        outputs: [
          { output, mirrorMode: 'off' },
          { output: previewOutput, mirrorMode: 'off' },
        ],
        constraints: [{ resolutionBias: output }, { fps: FRAME_RATE }],
      },
    ]);
    await session.start();
  }

  return {
    start: () => mutex.runExclusive(startSession),
    stop: () => mutex.runExclusive(() => connection?.session.stop()),
    captureFrame: async (formatNames) => {
      if (!connection) throw new Error('captureFrame was called before the camera had started');
      return connection.captureFrame(formatNames);
    },
    encodeJpeg,
  };
}
