// Every missed reminder, for when there are more than the card on Upcoming shows.
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { List } from '../../../components/List';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { MissedRow } from '../components/MissedRow';
import { selectLatestMissed } from '../eventsOfAlerts';

export function MissedScreen({ navigation }) {
  const { t } = useTranslation();
  const missed = useSelector(selectLatestMissed);
  return (
    <Screen>
      <TopBar title={t('scheduler.missedChannel')} onBack={navigation.goBack} />
      <List
        data={missed}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <MissedRow row={item} />}
      />
    </Screen>
  );
}
