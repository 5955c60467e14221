import { isRightToLeft } from '@/domain/settings/settings';
import { useSetting } from '@/hooks/useSettings';

export function useDirection(): 'ltr' | 'rtl' {
  return isRightToLeft(useSetting('language')) ? 'rtl' : 'ltr';
}
