// A screen's title, with its way back and its actions.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '../theme/tokens';
import { IconAction } from './IconAction';

export function TopBar({ title, titleStyle, onBack, onClose, color, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconAction icon="arrow-left" label={t('common.back')} color={color} onPress={onBack} />
      )}
      {onClose && <IconAction icon="close" label={t('common.close')} onPress={onClose} />}
      <View style={[styles.title, !onBack && !onClose && styles.leading]}>
        {title && (
          <Text
            variant="titleLarge"
            accessibilityRole="header"
            maxFontSizeMultiplier={1.5}
            style={titleStyle}
          >
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', padding: space.xs },
  title: { flex: 1, paddingHorizontal: space.xs },
  leading: { paddingLeft: space.md },
});
