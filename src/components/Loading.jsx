import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

export function Loading() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator size="large" accessibilityLabel={t('common.loading')} style={styles.fill} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
