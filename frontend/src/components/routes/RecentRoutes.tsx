import type { ReactNode } from 'react';

export default function RecentRoutes(): ReactNode {
  return null;
}
