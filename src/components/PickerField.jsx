// Fields that look typed, but open a sheet or a clock.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { useWording } from '../i18n/WordingProvider';
import { radius, space } from '../theme/tokens';
import { ChoiceSheet } from './ChoiceSheet';
import { TimePrompt } from './TimePrompt';

function PickerField({ label, text, icon, inPrompt, style, children }) {
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const ground = inPrompt ? colors.surfaceContainerHigh : colors.background;

  return (
    <View style={style}>
      <TouchableRipple
        borderless
        accessibilityRole="button"
        accessibilityLabel={`${label}, ${text}`}
        onPress={() => setOpen(true)}
        style={[styles.outline, { borderColor: colors.outline }]}
      >
        <View style={styles.content}>
          <Text variant="bodyLarge" style={styles.text}>
            {text}
          </Text>
          <Icon source={icon} size={22} color={colors.onSurfaceVariant} />
        </View>
      </TouchableRipple>
      <Text
        aria-hidden
        variant="bodySmall"
        maxFontSizeMultiplier={1.5}
        style={[styles.label, { color: colors.onSurfaceVariant, backgroundColor: ground }]}
      >
        {label}
      </Text>
      {open && children(() => setOpen(false))}
    </View>
  );
}

export function ChoiceField({ label, options, value, onChange, style }) {
  const text = options.find((option) => option.value === value).label;
  return (
    <PickerField label={label} text={text} icon="menu-down" style={style}>
      {(close) => (
        <ChoiceSheet
          title={label}
          options={options}
          value={value}
          onChoose={onChange}
          onClose={close}
        />
      )}
    </PickerField>
  );
}

export function TimeField({ label, value, onChange, ...props }) {
  const { format } = useWording();
  return (
    <PickerField label={label} text={format.time(value)} icon="clock-outline" {...props}>
      {(close) => <TimePrompt title={label} value={value} onChoose={onChange} onClose={close} />}
    </PickerField>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: 1, borderRadius: radius.field },
  content: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: space.md },
  label: {
    position: 'absolute',
    top: -8,
    left: space.md,
    paddingHorizontal: space.xs,
    pointerEvents: 'none',
  },
});
