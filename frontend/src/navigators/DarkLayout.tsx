import type { ReactElement, ReactNode } from 'react';

import { ColorSchemeContext } from '@/hooks/useTheme';

type Props = { children: ReactNode };

/** Pass it as a screen's `layout` to make that screen dark whatever the system scheme is. */
export default function DarkLayout({ children }: Props): ReactElement {
  return <ColorSchemeContext value="dark">{children}</ColorSchemeContext>;
}
