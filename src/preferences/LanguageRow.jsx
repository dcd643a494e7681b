import { LANGUAGES } from '../domain/settingsSchema';
import { LANGUAGE_NAMES } from '../i18n/resources';
import { useWording } from '../i18n/WordingProvider';
import { ChoiceRow } from './ChoiceRow';
import { useSetting } from './useSetting';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageRow() {
  const { t, locale } = useWording();
  const [, setLanguage] = useSetting('language');
  return (
    <ChoiceRow
      icon="translate"
      title={t('settings.language')}
      options={OPTIONS}
      value={locale.language}
      onChoose={setLanguage}
    />
  );
}
