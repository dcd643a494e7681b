// The ground of a screen, kept clear of the status bar and the home bar.
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

export function Screen({ edges, style, ...props }) {
  const { colors } = useTheme();
  return (
    <SafeAreaView
      edges={edges}
      style={[styles.screen, { backgroundColor: colors.background }, style]}
      {...props}
    />
  );
}

/** The tab bar already keeps clear of the home bar. */
export const TabScreen = (props) => <Screen edges={['top', 'left', 'right']} {...props} />;

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
