// Two rings that breathe around an avatar. They stand still under "reduce motion".
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const RINGS = [
  { share: 1, opacity: 0.08 },
  { share: 0.76, opacity: 0.12 },
];

export function Ripples({ size, beat = 2400, children }) {
  const { colors } = useTheme();
  const scale = useSharedValue(0.92);
  const breathing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(1, { duration: beat }), -1, true));
  }, [beat, scale]);

  return (
    <View style={[styles.centre, { width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.centre, breathing]}>
        {RINGS.map(({ share, opacity }) => (
          <View
            key={share}
            style={[
              styles.ring,
              { width: size * share, borderRadius: size, opacity, backgroundColor: colors.primary },
            ]}
          />
        ))}
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', aspectRatio: 1 },
});
