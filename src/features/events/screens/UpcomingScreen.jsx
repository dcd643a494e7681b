// The home tab: what was missed, the worst problem, and the next date of every event.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { Message } from '../../../components/Message';
import { TabScreen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { font } from '../../../theme/fonts';
import { MissedCard, ProblemBanner, selectRelevantProblems } from '../../alerts';
import { UpcomingList } from '../components/UpcomingList';
import { selectEvents } from '../eventsSlice';

/** `gentleBanner` shows only while there is no problem, so there is never more than one. */
export function UpcomingScreen({ gentleBanner }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const events = useSelector(selectEvents);
  const [problem] = useSelector(selectRelevantProblems);

  const addEvent = () => navigation.navigate('EventEditor');
  const notices = (
    <>
      {problem && <ProblemBanner check={problem} />}
      <MissedCard />
      {!problem && gentleBanner}
    </>
  );

  return (
    <TabScreen>
      <TopBar title={t('appName')} titleStyle={[styles.wordmark, { color: colors.primary }]} />
      {events.length === 0 ? (
        <Message
          header={notices}
          icon="bell-ring-outline"
          title={t('upcoming.emptyTitle')}
          body={t('upcoming.emptyBody')}
          actions={[
            { label: t('upcoming.add'), onPress: addEvent },
            {
              label: t('import.fromContacts'),
              onPress: () => navigation.navigate('ContactImport'),
            },
          ]}
        />
      ) : (
        <UpcomingList events={events} header={notices} onAdd={addEvent} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  wordmark: { ...font.wordmark, fontSize: 24, lineHeight: 36 },
});
