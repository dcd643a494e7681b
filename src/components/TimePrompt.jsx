// Picks a time on the Material clock face, or from the keyboard.
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { registerTranslation, TimePicker } from 'react-native-paper-dates';
import { timeParts, toTime } from '../domain/wallTime';
import { TRANSLATIONS } from '../i18n/resources';
import { useWording } from '../i18n/WordingProvider';
import { IconAction } from './IconAction';
import { Prompt } from './Prompt';

for (const [language, { timePicker }] of Object.entries(TRANSLATIONS)) {
  registerTranslation(language, timePicker);
}

export function TimePrompt({ title, value, onChoose, onClose }) {
  const { t } = useTranslation();
  const { locale } = useWording();
  const [typing, setTyping] = useState(false);
  const [picker, setPicker] = useState({ ...timeParts(value), focused: 'hours' });

  const change = useCallback(
    ({ hours, minutes, focused }) =>
      setPicker((shown) => ({ hours, minutes, focused: focused ?? shown.focused })),
    [],
  );

  function confirm() {
    // The clock face reports midnight as hour 24.
    onChoose(toTime(picker.hours % 24, picker.minutes));
    onClose();
  }

  return (
    <Prompt
      title={title}
      onDismiss={onClose}
      corner={
        <IconAction
          icon={typing ? 'clock-outline' : 'keyboard-outline'}
          label={t(typing ? 'timePicker.useClock' : 'timePicker.useKeyboard')}
          onPress={() => setTyping(!typing)}
        />
      }
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        { label: t('common.ok'), onPress: confirm },
      ]}
    >
      <View style={styles.picker}>
        <TimePicker
          {...picker}
          locale={locale.language}
          use24HourClock={locale.uses24Hours}
          inputType={typing ? 'keyboard' : 'picker'}
          onChange={change}
          onFocusInput={(focused) => setPicker((shown) => ({ ...shown, focused }))}
        />
      </View>
    </Prompt>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
