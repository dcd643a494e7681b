// One choice among chips, in a strip that scrolls sideways or in lines that wrap.
import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip, useTheme } from 'react-native-paper';
import { space } from '../theme/tokens';

/** Each option is `{ value, label }`. */
export function Chips({ options, value, onChange, wrap }) {
  const { colors } = useTheme();
  const screenWidth = useWindowDimensions().width;
  const strip = useRef(null);

  function reveal({ nativeEvent: { layout } }) {
    const overhang = layout.x + layout.width + 2 * space.xl - screenWidth;
    if (overhang > 0) strip.current?.scrollTo({ x: overhang, animated: false });
  }

  const chips = options.map((option) => {
    const selected = option.value === value;
    return (
      <View key={option.value} onLayout={selected ? reveal : undefined} style={styles.touchArea}>
        <Chip
          mode={selected ? 'flat' : 'outlined'}
          compact={wrap}
          selected={selected}
          accessibilityLabel={option.label}
          hitSlop={{ top: space.sm, bottom: space.sm }}
          onPress={() => onChange(option.value)}
          style={!selected && [styles.unselected, { borderColor: colors.outlineVariant }]}
        >
          {option.label}
        </Chip>
      </View>
    );
  });

  if (wrap) return <View style={styles.lines}>{chips}</View>;
  return (
    <ScrollView
      ref={strip}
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
  strip: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  lines: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    marginVertical: -space.sm,
  },
  touchArea: { paddingVertical: space.sm },
  unselected: { backgroundColor: 'transparent' },
});
