import type { ReactNode } from 'react';

export default function AccountSettingsRow(): ReactNode {
  return null;
}
