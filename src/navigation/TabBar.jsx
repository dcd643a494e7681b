// The flat tab bar, with a pill behind the chosen tab.
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { font } from '../theme/fonts';
import { radius, space } from '../theme/tokens';

function Tab({ title, icon, selected, onPress }) {
  const { colors } = useTheme();
  return (
    <Pressable
      accessibilityRole="tab"
      accessibilityLabel={title}
      aria-selected={selected}
      onPress={onPress}
      style={styles.tab}
    >
      {({ pressed }) => (
        <>
          <View
            style={[
              styles.pill,
              (selected || pressed) && { backgroundColor: colors.secondaryContainer },
            ]}
          >
            <Icon
              source={selected ? icon : `${icon}-outline`}
              size={24}
              color={selected ? colors.primary : colors.onSurfaceVariant}
            />
          </View>
          <Text
            variant="labelMedium"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
            style={selected ? font.semiBold : { color: colors.onSurfaceVariant }}
          >
            {title}
          </Text>
        </>
      )}
    </Pressable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  const frame = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.background,
    borderTopColor: colors.outlineVariant,
  };
  return (
    <View accessibilityRole="tablist" style={[styles.bar, frame]}>
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options;
        return (
          <Tab
            key={route.key}
            title={title}
            icon={icon}
            selected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.md },
  pill: {
    width: 64,
    height: 32,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
