import type {Language} from '../../services/generated/api';

export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Spanish',
  pt: 'Portuguese',
  fr: 'French',
  de: 'German',
};

export const languageOptions = Object.entries(languageNames).map(([language, label]) => ({
  value: language as Language,
  label,
}));
