import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useFix } from '../hooks/useFix';

export function ProblemBanner({ check }) {
  const { t } = useTranslation();
  const fix = useFix();
  const label = t(check === 'sync' ? 'common.retry' : 'common.openSettings');
  return (
    <Notice
      tone="error"
      icon="bell-off-outline"
      title={t(`check.${check}.problem`)}
      body={t(`check.${check}.effect`)}
      actions={[{ label, onPress: () => fix(check) }]}
    />
  );
}
