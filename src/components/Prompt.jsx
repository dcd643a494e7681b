// The app's dialog. It is open while mounted, scrolls if it must, and stays above the keyboard.
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Text, useTheme } from 'react-native-paper';
import { radius, space } from '../theme/tokens';
import { Overlay } from './Overlay';
import { PillButton } from './PillButton';
import { FieldError } from './TextField';

/** Each action is `{ label, onPress }`. `corner` is a control that stands opposite them. */
export function Prompt({ title, body, error, actions, corner, onDismiss, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  return (
    <Overlay style={{ bottom: keyboardHeight }}>
      {/* Paper's Dialog has no way to translate the label of its backdrop. */}
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.surfaceContainerHigh }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text variant="titleLarge" accessibilityRole="header">
            {title}
          </Text>
          {body && (
            <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
              {body}
            </Text>
          )}
          {children}
        </ScrollView>
        <View style={styles.error}>
          <FieldError>{error}</FieldError>
        </View>
        <View style={styles.actions}>
          <View style={styles.corner}>{corner}</View>
          {actions.map((action) => (
            <PillButton key={action.label} mode="text" {...action} />
          ))}
        </View>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '95%',
    maxWidth: 352,
    maxHeight: '94%',
    paddingTop: space.xl,
    borderRadius: radius.sheet,
  },
  content: { gap: space.lg, paddingHorizontal: space.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: space.md,
  },
  error: { paddingHorizontal: space.md },
  corner: { flexGrow: 1, alignItems: 'flex-start' },
});
