// A detail screen under a hero: a photo, initials or an icon, with the title on its rounded foot.
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { initialsOf } from '../domain/text';
import { font } from '../theme/fonts';
import { radius, space } from '../theme/tokens';
import { Avatar } from './Avatar';
import { IconAction } from './IconAction';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

function Emblem({ name, photoUri, icon = 'account-outline', color }) {
  const initials = initialsOf(name ?? '');
  // A contact's thumbnail is too small to fill the width sharply.
  if (photoUri) return <Avatar name={name} photoUri={photoUri} size={136} />;
  if (!initials) return <Icon source={icon} size={72} color={color} />;
  return (
    <Text allowFontScaling={false} style={[styles.initials, { color }]}>
      {initials}
    </Text>
  );
}

/** `picture` is as Avatar takes it, and each action as IconAction does. */
export function HeroScreen({ picture, title, subtitle, onBack, actions = [], children }) {
  const { primaryContainer: backgroundColor, onPrimaryContainer: color } = useTheme().colors;
  const insets = useSafeAreaInsets();

  return (
    <Screen edges={['left', 'right']}>
      <View style={{ paddingTop: insets.top, backgroundColor }}>
        <TopBar onBack={onBack} color={color}>
          {actions.map((action) => (
            <IconAction key={action.icon} color={color} {...action} />
          ))}
        </TopBar>
      </View>
      <ScrollView
        bounces={false}
        contentContainerStyle={{ paddingBottom: insets.bottom + space.xl }}
      >
        <View style={[styles.hero, { backgroundColor }]}>
          <View aria-hidden style={styles.emblem}>
            <Emblem {...picture} color={color} />
          </View>
          <Text
            variant="headlineMedium"
            accessibilityRole="header"
            maxFontSizeMultiplier={1.5}
            style={{ color }}
          >
            {title}
          </Text>
          <Text variant="bodyLarge" style={{ color }}>
            {subtitle}
          </Text>
        </View>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    padding: space.lg,
    paddingTop: 0,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  emblem: { minHeight: 96, marginBottom: space.sm, alignItems: 'center', justifyContent: 'center' },
  initials: { ...font.semiBold, fontSize: 80, lineHeight: 96 },
});
