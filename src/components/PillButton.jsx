// A Material 3 button whose label wraps. Paper's own cuts a long or enlarged label to one line.
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { radius, space, TOUCH_TARGET } from '../theme/tokens';

const lookOf = (colors, mode) =>
  ({
    filled: { ground: colors.primary, ink: colors.onPrimary },
    tonal: { ground: colors.secondaryContainer, ink: colors.onSecondaryContainer },
    today: { ground: colors.tertiary, ink: colors.onTertiary },
    text: { ground: 'transparent', ink: colors.primary },
    disabled: { ground: colors.surfaceDisabled, ink: colors.onSurfaceDisabled },
  })[mode];

export function PillButton({
  label,
  icon,
  mode = 'filled',
  color,
  large,
  disabled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { ground, ink } = lookOf(colors, disabled ? 'disabled' : mode);

  return (
    <TouchableRipple
      borderless
      accessibilityRole="button"
      accessibilityLabel={label}
      disabled={disabled}
      style={[styles.button, { backgroundColor: ground }, style]}
      {...props}
    >
      <View
        style={[styles.content, (icon || mode === 'text') && styles.tight, large && styles.large]}
      >
        {icon && <Icon source={icon} size={20} color={color ?? ink} />}
        <Text
          variant="labelLarge"
          style={[styles.label, large && styles.largeLabel, { color: color ?? ink }]}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill, justifyContent: 'center', maxWidth: '100%' },
  content: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  tight: { paddingHorizontal: space.md },
  large: { minHeight: 72 },
  label: { flexShrink: 1, textAlign: 'center' },
  largeLabel: { fontSize: 20, lineHeight: 28 },
});
