// A ringing alarm. It stays mounted from one queued alarm to the next, so there is one sound.
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { Avatar } from '../../../components/Avatar';
import { Ripples } from '../../../components/Ripples';
import { Screen } from '../../../components/Screen';
import { Hint } from '../../../components/Section';
import { timeOf, wallTimeAt } from '../../../domain/wallTime';
import { useAttempt } from '../../../hooks/useAttempt';
import { useBackButton } from '../../../hooks/useBackButton';
import { useClock } from '../../../hooks/useClock';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../i18n/WordingProvider';
import { useSetting } from '../../../preferences/useSetting';
import { space } from '../../../theme/tokens';
import { EventAvatar } from '../../contact-link';
import { answerAlarm } from '../alertsSlice';
import { AlarmButtons } from '../components/AlarmButtons';
import { selectEventsById } from '../eventsOfAlerts';

function useRingingTone() {
  const { tones, reportError } = useServices();
  const [tone] = useSetting('alarmSound');
  useEffect(() => {
    tones.play(tone, { loop: true }).catch(reportError);
    return () => tones.stop();
  }, [reportError, tone, tones]);
}

/** Takes whatever room the words and buttons leave. */
function RingingPicture({ event }) {
  const [size, setSize] = useState(0);
  const fit = ({ nativeEvent: { layout } }) => setSize(Math.min(288, layout.width, layout.height));

  return (
    <View onLayout={fit} style={styles.room}>
      {size > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.picture]}>
          <Ripples size={size} beat={700}>
            {event ? (
              <EventAvatar event={event} tone="primary" size={size / 2} />
            ) : (
              <Avatar icon="alarm" size={size / 2} />
            )}
          </Ripples>
        </View>
      )}
    </View>
  );
}

export function AlarmScreen({ alarm, waitingCount }) {
  const { t, format } = useWording();
  const { haptics, reportError } = useServices();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const time = useClock((now) => timeOf(wallTimeAt(now)));
  // A test alarm has no event.
  const event = useSelector(selectEventsById)[alarm.eventId];

  useRingingTone();
  useBackButton();

  function answer(how) {
    haptics[how]().catch(reportError);
    return attempt(dispatch(answerAlarm(alarm.id, how)));
  }

  return (
    <Screen aria-modal style={StyleSheet.absoluteFill}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="displayLarge" maxFontSizeMultiplier={1} style={styles.time}>
          {format.time(time)}
        </Text>
        <Text
          variant="headlineMedium"
          accessibilityRole="header"
          maxFontSizeMultiplier={1.5}
          style={styles.centred}
        >
          {alarm.title}
        </Text>
        <Hint style={styles.body}>{alarm.body}</Hint>
        <RingingPicture event={event} />
        {waitingCount > 0 && <Hint>{t('alert.waiting', { count: waitingCount })}</Hint>}
      </ScrollView>
      <AlarmButtons event={event} onAnswer={answer} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.xl },
  time: { fontSize: 64, lineHeight: 76, marginTop: 2 * space.xl, marginBottom: space.sm },
  centred: { textAlign: 'center' },
  body: { fontSize: 16, lineHeight: 24, textAlign: 'center' },
  room: { flexGrow: 1, alignSelf: 'stretch', minHeight: 96 },
  picture: { alignItems: 'center', justifyContent: 'center' },
});
