// A sheet for picking one of a few options.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { space } from '../theme/tokens';
import { PillButton } from './PillButton';
import { Row } from './Row';
import { Sheet } from './Sheet';

/** Each option is `{ value, label }`. With `staysOpen`, the owner can try several. */
export function ChoiceSheet({ title, options, value, staysOpen, onChoose, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Sheet title={title} onClose={onClose}>
      {(close) => (
        <>
          {options.map((option) => {
            const chosen = option.value === value;
            return (
              <Row
                key={option.value}
                title={option.label}
                icon={chosen ? 'radiobox-marked' : 'radiobox-blank'}
                iconColor={chosen ? colors.primary : undefined}
                accessibilityRole="radio"
                accessibilityLabel={option.label}
                aria-checked={chosen}
                onPress={() => {
                  onChoose(option.value);
                  if (!staysOpen) close();
                }}
              />
            );
          })}
          {staysOpen && <PillButton label={t('common.done')} onPress={close} style={styles.done} />}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  done: { marginHorizontal: space.lg, marginTop: space.md },
});
