import type { DeviceAdapters } from '@/ports/device';

export function createDeviceAdapters(): DeviceAdapters {
  throw new Error('createDeviceAdapters is not implemented');
}
