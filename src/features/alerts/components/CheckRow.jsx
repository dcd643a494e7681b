// One setting of the phone: its state, and the way to the page that changes it.
import { useTranslation } from 'react-i18next';
import { Icon, useTheme } from 'react-native-paper';
import { Row } from '../../../components/Row';
import { useFix } from '../hooks/useFix';

export function CheckRow({ check, fine = false }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fix = useFix();
  const title = t(`check.${check}.${fine ? 'name' : 'problem'}`);
  const state = fine ? t('health.fine') : t(`check.${check}.effect`);

  return (
    <Row
      icon={fine ? 'check-circle-outline' : 'alert-circle'}
      iconColor={fine ? colors.primary : colors.error}
      title={title}
      description={fine ? undefined : state}
      accessibilityLabel={`${title}, ${state}`}
      end={<Icon source="chevron-right" size={20} color={colors.onSurfaceVariant} />}
      onPress={() => fix(check)}
    />
  );
}
