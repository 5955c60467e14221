import type { ReactNode } from 'react';

type Props = { onText: (text: string) => void; variant?: 'accent' | 'plain' };

export default function DictationButton(_props: Props): ReactNode {
  return null;
}
