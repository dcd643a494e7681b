// A small heading, the rounded card that groups rows, and a quiet line of explanation.
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { radius, space } from '../theme/tokens';

export function SectionTitle({ children }) {
  const { colors } = useTheme();
  return (
    <Text
      variant="titleSmall"
      accessibilityRole="header"
      style={[styles.title, { color: colors.onSurfaceVariant }]}
    >
      {children}
    </Text>
  );
}

export function Card({ style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceContainerLow }, style]}>
      {children}
    </View>
  );
}

export function Section({ title, children }) {
  return (
    <View>
      <SectionTitle>{title}</SectionTitle>
      <Card>{children}</Card>
    </View>
  );
}

export function Hint({ style, children }) {
  const { colors } = useTheme();
  return (
    <Text variant="bodyMedium" style={[styles.hint, { color: colors.onSurfaceVariant }, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
  card: { marginHorizontal: space.lg, borderRadius: radius.card, overflow: 'hidden' },
  hint: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
