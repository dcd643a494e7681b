// Lets the owner see that reminders will arrive, and what became of past ones.
import { useTranslation } from 'react-i18next';
import { List } from '../../../components/List';
import { Loading } from '../../../components/Loading';
import { Screen } from '../../../components/Screen';
import { Hint } from '../../../components/Section';
import { TopBar } from '../../../components/TopBar';
import { useToday } from '../../../hooks/useClock';
import { HealthOverview } from '../components/HealthOverview';
import { HistoryRow } from '../components/HistoryRow';
import { useAlertHistory } from '../hooks/useAlertHistory';

export function HealthScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const history = useAlertHistory();

  return (
    <Screen>
      <TopBar title={t('health.title')} onBack={navigation.goBack} />
      <List
        data={history ?? []}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <HistoryRow row={item} today={today} />}
        ListHeaderComponent={HealthOverview}
        ListEmptyComponent={history ? <Hint>{t('health.noHistory')}</Hint> : <Loading />}
      />
    </Screen>
  );
}
