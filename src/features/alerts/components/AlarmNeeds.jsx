// Shown where alarm mode is chosen: asks for whatever an alarm still lacks on this phone.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, Hint } from '../../../components/Section';
import { alarmProblems } from '../../../domain/health';
import { space } from '../../../theme/tokens';
import { selectHealth, selectProblems } from '../healthSlice';
import { CheckRow } from './CheckRow';

export function AlarmNeeds() {
  const { t } = useTranslation();
  const { hasSystemAlarms } = useSelector(selectHealth);
  const problems = alarmProblems(useSelector(selectProblems));
  if (hasSystemAlarms && problems.length === 0) return null;

  return (
    <Card style={styles.card}>
      {!hasSystemAlarms && <Hint>{t('health.noSystemAlarms')}</Hint>}
      {problems.length > 0 && <Hint>{t('health.alarmNeeds')}</Hint>}
      {problems.map((check) => (
        <CheckRow key={check} check={check} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 0, paddingVertical: space.xs },
});
