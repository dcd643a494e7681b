// A round photo. Initials or an icon lie beneath it, so they show if there is none.
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { initialsOf } from '../domain/text';
import { font } from '../theme/fonts';
import { toneOf } from '../theme/themes';

export function Avatar({ name, photoUri, icon = 'account-outline', tone = 'primary', size = 44 }) {
  const { ground, ink } = toneOf(useTheme().colors, tone);
  const initials = initialsOf(name ?? '');
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor: ground };

  return (
    <View aria-hidden style={[styles.avatar, circle]}>
      {initials ? (
        <Text
          allowFontScaling={false}
          style={[font.semiBold, { color: ink, fontSize: size * 0.38 }]}
        >
          {initials}
        </Text>
      ) : (
        <Icon source={icon} size={size * 0.52} color={ink} />
      )}
      {photoUri && (
        <Image
          source={photoUri}
          recyclingKey={photoUri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
