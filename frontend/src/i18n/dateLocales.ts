import type { Locale } from 'date-fns';
import { ar } from 'date-fns/locale/ar';
import { de } from 'date-fns/locale/de';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { hi } from 'date-fns/locale/hi';
import { it } from 'date-fns/locale/it';
import { ja } from 'date-fns/locale/ja';
import { nl } from 'date-fns/locale/nl';
import { pl } from 'date-fns/locale/pl';
import { pt } from 'date-fns/locale/pt';
import { ru } from 'date-fns/locale/ru';
import { tr } from 'date-fns/locale/tr';
import { enGB as en } from 'date-fns/locale/en-GB';
import { zhCN as zh } from 'date-fns/locale/zh-CN';

import type { Language } from '@/domain/settings/settings';

// prettier-ignore
export const DATE_LOCALES: Record<Language, Locale> = {
  en, es, fr, de, it, pt, nl, pl, ru, tr, ar, hi, ja, zh,
};
