// An outlined field, and the error that stands under one.
import { StyleSheet } from 'react-native';
import { HelperText, TextInput, useTheme } from 'react-native-paper';
import { radius } from '../theme/tokens';

export function TextField({ label, inPrompt, style, ...props }) {
  const { colors } = useTheme();
  // The label cuts the outline with a patch of this colour.
  const backgroundColor = inPrompt ? colors.surfaceContainerHigh : colors.background;
  return (
    <TextInput
      mode="outlined"
      label={label}
      accessibilityLabel={label}
      outlineStyle={styles.outline}
      contentStyle={styles.text}
      style={[{ backgroundColor }, style]}
      {...props}
    />
  );
}

export function FieldError({ children }) {
  if (!children) return null;
  return (
    <HelperText type="error" accessibilityRole="alert" accessibilityLiveRegion="polite">
      {children}
    </HelperText>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 54 },
  outline: { borderRadius: radius.field },
});
