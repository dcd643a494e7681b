// One choice among chips, in a strip that scrolls sideways or in lines that wrap.
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, useTheme } from 'react-native-paper';
import { space } from '../theme/tokens';

/** Each option is `{ value, label }`. */
export function Chips({ options, value, onChange, wrap }) {
  const { colors } = useTheme();
  const chips = options.map((option) => {
    const selected = option.value === value;
    return (
      <Chip
        key={option.value}
        mode={selected ? 'flat' : 'outlined'}
        selected={selected}
        accessibilityLabel={option.label}
        hitSlop={{ top: space.sm, bottom: space.sm }}
        onPress={() => onChange(option.value)}
        style={!selected && [styles.unselected, { borderColor: colors.outlineVariant }]}
      >
        {option.label}
      </Chip>
    );
  });

  if (wrap) return <View style={styles.lines}>{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.strip}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  strip: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  lines: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.lg,
  },
  unselected: { backgroundColor: 'transparent' },
});
