import { act, render, screen } from '@testing-library/react-native';

import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { createPerceptionAdapters } from '@/platform/perception/createPerceptionAdapters';

jest.mock('@/hooks/useIsScreenFocused');
jest.mock('@/platform/perception/tfliteModel', () => ({}));
jest.mock('@/platform/perception/visionCamera', () => ({ createVisionCamera: jest.fn() }));
jest.mock('react-native-nitro-modules', () => ({ callback: (f) => ({ f }) }));
jest.mock('react-native-vision-camera', () => ({
  NativePreviewView: 'NativePreviewView',
  VisionCamera: { createPreviewOutput: () => 'output' },
}));

function renderPreview() {
  useIsScreenFocused.mockReturnValue(true);
  const { CameraPreview } = createPerceptionAdapters();
  const nativeView = {};
  render(<CameraPreview />);
  act(() => screen.root.props.hybridRef.f(nativeView));
  return { CameraPreview, nativeView };
}

test('the preview of a focused screen is attached to the camera', () => {
  expect(renderPreview().nativeView.previewOutput).toBe('output');
});

test('an unmounted preview is detached from the camera', () => {
  const { nativeView } = renderPreview();
  screen.unmount();

  expect(nativeView.previewOutput).toBeUndefined();
});

test('the preview of a covered screen is detached from the camera', () => {
  const { CameraPreview, nativeView } = renderPreview();
  useIsScreenFocused.mockReturnValue(false);
  screen.rerender(<CameraPreview />);

  expect(nativeView.previewOutput).toBeUndefined();
});
