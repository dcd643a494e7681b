// Fills a screen that has one thing to say: empty, denied, failed, or a step of onboarding.
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { space } from '../theme/tokens';
import { Avatar } from './Avatar';
import { PillButton } from './PillButton';
import { Ripples } from './Ripples';

/** Each action is `{ label, onPress }`, and the first is the main one. */
export function Message({ header, icon, title, body, actions = [], children }) {
  const { colors } = useTheme();
  const emblemSize = children ? 136 : 184;
  return (
    <ScrollView contentContainerStyle={styles.scroll} keyboardShouldPersistTaps="handled">
      {header}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Ripples size={emblemSize}>
            <Avatar icon={icon} size={emblemSize * 0.52} />
          </Ripples>
          <Text
            variant="titleLarge"
            accessibilityRole="header"
            style={[styles.centred, styles.title]}
          >
            {title}
          </Text>
          {body && (
            <Text variant="bodyMedium" style={[styles.centred, { color: colors.onSurfaceVariant }]}>
              {body}
            </Text>
          )}
        </View>
        {children}
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <PillButton key={action.label} mode={index === 0 ? 'filled' : 'tonal'} {...action} />
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 1 },
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.xl, paddingVertical: space.xl },
  words: { alignItems: 'center', gap: space.md, paddingHorizontal: space.xl },
  centred: { textAlign: 'center', maxWidth: 320 },
  title: { marginTop: space.md },
  actions: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 344,
    gap: space.md,
    paddingHorizontal: space.xl,
  },
});
