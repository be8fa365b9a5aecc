import { LANGUAGES, setLanguage } from '@/shared/copy';
import { onForegroundChange } from '@/shared/services/foreground';
import { phoneLanguages } from './phoneLanguages';
import { useProfile } from './profileStore';

const systemLanguage = () => phoneLanguages().find((code) => LANGUAGES.includes(code)) ?? 'en';

function applyLanguage() {
  const { language } = useProfile.getState();
  setLanguage(language === 'system' ? systemLanguage() : language);
}

/** Keeps the app's words in the profile's language. Android changes its own without a restart. */
export function followLanguage() {
  applyLanguage();
  useProfile.subscribe(applyLanguage);
  onForegroundChange(applyLanguage);
}
