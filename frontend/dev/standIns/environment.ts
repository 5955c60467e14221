import type { CoreAdapters } from '@/ports/core';

/** The adapters that differ between the browser and Node. */
export type Environment = Pick<
  CoreAdapters,
  'apiUrl' | 'httpAdapter' | 'clock' | 'storage' | 'MapView'
>;
