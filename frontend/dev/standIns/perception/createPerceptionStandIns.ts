import type { PerceptionAdapters } from '@/ports/perception';
import type { Environment } from '@dev/standIns/environment';

export function createPerceptionStandIns(_environment: Environment): PerceptionAdapters {
  return {};
}
