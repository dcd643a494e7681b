// A tinted card that tells the owner something and offers what to do about it.
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { toneOf } from '../theme/themes';
import { space } from '../theme/tokens';
import { PillButton } from './PillButton';
import { Card } from './Section';

/** Each action is `{ label, onPress }`. */
export function Notice({ tone = 'secondary', icon, title, body, actions }) {
  const { ground, ink } = toneOf(useTheme().colors, tone);
  return (
    <Card style={[styles.card, { backgroundColor: ground }]}>
      <View accessible style={styles.message}>
        <Icon source={icon} size={24} color={ink} />
        <View style={styles.text}>
          {title && (
            <Text variant="titleMedium" style={{ color: ink }}>
              {title}
            </Text>
          )}
          <Text variant="bodyMedium" style={{ color: ink }}>
            {body}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        {actions.map((action) => (
          <PillButton key={action.label} mode="text" color={ink} {...action} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.sm },
  message: { flexDirection: 'row', gap: space.lg, padding: space.lg, paddingBottom: 0 },
  text: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: space.xs,
  },
});
