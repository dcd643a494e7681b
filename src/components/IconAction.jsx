// An icon button with a label for screen readers and a full touch target.
import { StyleSheet } from 'react-native';
import { IconButton, useTheme } from 'react-native-paper';
import { TOUCH_TARGET } from '../theme/tokens';

export function IconAction({ label, color, ...props }) {
  const { colors } = useTheme();
  return (
    <IconButton
      accessibilityLabel={label}
      iconColor={color ?? colors.onSurface}
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0 },
});
