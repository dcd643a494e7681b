import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import { useBackButton } from '../hooks/useBackButton';
import { Overlay } from './Overlay';

export function Loading() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator size="large" accessibilityLabel={t('common.loading')} style={styles.fill} />
  );
}

/** Holds the whole app still while work that must not be disturbed is done. */
export function Busy() {
  const { colors } = useTheme();
  useBackButton();
  return (
    <Overlay style={{ backgroundColor: colors.backdrop }}>
      <Loading />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
