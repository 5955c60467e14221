import type { ReactNode } from 'react';

export default function RouteBookScreen(): ReactNode {
  return null;
}
