// WhatsApp, Call and SMS for an event's contact. Both forms hide when there is no number.
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { PillButton } from '../../../components/PillButton';
import { Card } from '../../../components/Section';
import { space } from '../../../theme/tokens';
import { useGreetingActions } from '../hooks/useGreetingActions';

export function GreetingButtons({ event }) {
  const actions = useGreetingActions(event);
  if (actions.length === 0) return null;
  return (
    <View style={styles.buttons}>
      {actions.map((action) => (
        <PillButton key={action.icon} mode="today" style={styles.button} {...action} />
      ))}
    </View>
  );
}

export function GreetingStrip({ event }) {
  const { colors } = useTheme();
  const actions = useGreetingActions(event);
  if (actions.length === 0) return null;
  return (
    <Card style={styles.strip}>
      {actions.map(({ icon, label, ...action }) => (
        <TouchableRipple key={icon} accessibilityRole="button" style={styles.cell} {...action}>
          <View style={styles.cellContent}>
            <Icon source={icon} size={24} color={colors.primary} />
            <Text variant="labelLarge">{label}</Text>
          </View>
        </TouchableRipple>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.lg,
    paddingTop: 0,
  },
  button: { flexGrow: 1 },
  strip: { flexDirection: 'row', flexWrap: 'wrap', marginTop: space.md },
  cell: { flexGrow: 1, minWidth: '33%' },
  cellContent: { alignItems: 'center', gap: space.xs, padding: space.md },
});
