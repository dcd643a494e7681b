import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar, useTheme } from 'react-native-paper';
import { space, TOUCH_TARGET } from '../theme/tokens';

export function SearchField({ label, value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Searchbar
      placeholder={label}
      placeholderTextColor={colors.onSurfaceVariant}
      searchAccessibilityLabel={label}
      clearAccessibilityLabel={t('common.clearSearch')}
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      style={styles.field}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: space.lg, marginBottom: space.xs },
  input: { minHeight: TOUCH_TARGET },
});
