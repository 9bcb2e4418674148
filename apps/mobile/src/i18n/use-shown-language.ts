import { useTranslation } from 'react-i18next';
import type { Language } from './language';

export const useShownLanguage = () => useTranslation().i18n.resolvedLanguage as Language;
