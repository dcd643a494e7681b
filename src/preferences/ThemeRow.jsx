import { useTranslation } from 'react-i18next';
import { THEMES } from '../domain/settingsSchema';
import { ChoiceRow } from './ChoiceRow';
import { useSetting } from './useSetting';

export function ThemeRow() {
  const { t } = useTranslation();
  const [theme, setTheme] = useSetting('theme');
  const options = THEMES.map((value) => ({ value, label: t(`theme.${value}`) }));
  return (
    <ChoiceRow
      icon="palette-outline"
      title={t('settings.theme')}
      options={options}
      value={theme}
      onChoose={setTheme}
    />
  );
}
