// Notification or alarm, as two tiles.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { REMINDER_MODES } from '../../../domain/eventSchema';
import { radius, space } from '../../../theme/tokens';
import { MODE_ICONS } from '../../alerts';

export function ModeChoice({ value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const chosenLook = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };

  return (
    <View style={styles.tiles}>
      {REMINDER_MODES.map((mode) => {
        const chosen = mode === value;
        const color = chosen ? colors.onPrimaryContainer : colors.onSurfaceVariant;
        const label = t(`reminder.mode.${mode}`);
        return (
          <TouchableRipple
            key={mode}
            borderless
            accessibilityRole="radio"
            accessibilityLabel={label}
            aria-checked={chosen}
            onPress={() => onChange(mode)}
            style={[styles.tile, chosen ? chosenLook : { borderColor: colors.outlineVariant }]}
          >
            <View style={styles.content}>
              <Icon source={MODE_ICONS[mode]} size={24} color={color} />
              <Text variant="labelLarge" style={{ color }}>
                {label}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, minWidth: '40%', borderWidth: 1, borderRadius: radius.card },
  content: { alignItems: 'center', gap: space.xs, padding: space.md },
});
