import type { ReactNode } from 'react';

export default function DescribeControl(): ReactNode {
  return null;
}
