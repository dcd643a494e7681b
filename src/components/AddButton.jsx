// The floating button that adds an event. It rises out of a snackbar's way.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FAB, useTheme } from 'react-native-paper';
import { useToastHeight } from '../hooks/useToast';
import { space } from '../theme/tokens';

export function AddButton({ onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottom = space.lg + useToastHeight();
  return (
    <FAB
      icon="plus"
      accessibilityLabel={t('upcoming.add')}
      color={colors.onPrimary}
      onPress={onPress}
      style={[styles.button, { bottom, backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: space.lg },
});
