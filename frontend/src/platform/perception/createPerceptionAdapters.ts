import type { PerceptionAdapters } from '@/ports/perception';

export function createPerceptionAdapters(): PerceptionAdapters {
  return {};
}
