// The missed reminders, which stay on Upcoming until the owner dismisses them.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { PillButton } from '../../../components/PillButton';
import { Card } from '../../../components/Section';
import { useAttempt } from '../../../hooks/useAttempt';
import { space } from '../../../theme/tokens';
import { dismissMissed } from '../alertsSlice';
import { selectLatestMissed } from '../eventsOfAlerts';
import { MissedRow } from './MissedRow';

const ROWS_ON_CARD = 3;

export function MissedCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const missed = useSelector(selectLatestMissed);
  if (missed.length === 0) return null;

  const isCertain = missed.some((row) => row.outcome !== 'unconfirmed');
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon source="bell-alert-outline" size={24} color={colors.error} />
        <Text
          variant="titleMedium"
          accessibilityRole="header"
          style={[styles.title, { color: colors.error }]}
        >
          {isCertain ? t('missed.title', { count: missed.length }) : t('missed.unconfirmedTitle')}
        </Text>
      </View>
      {missed.slice(0, ROWS_ON_CARD).map((row) => (
        <MissedRow key={row.id} row={row} />
      ))}
      <View style={styles.actions}>
        {missed.length > ROWS_ON_CARD && (
          <PillButton
            mode="text"
            label={t('missed.showAll')}
            onPress={() => navigation.navigate('Missed')}
          />
        )}
        <PillButton
          mode="text"
          label={t('missed.dismiss')}
          onPress={() => attempt(dispatch(dismissMissed()))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.xs,
  },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: space.xs,
  },
});
