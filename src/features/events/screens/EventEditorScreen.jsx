// Adds or edits an event. Params: `eventId` to edit, `day` to start on, `picked` from the picker.
import { nanoid } from 'nanoid';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useDispatch, useSelector } from 'react-redux';
import { PillButton } from '../../../components/PillButton';
import { Prompt } from '../../../components/Prompt';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { nextFiring } from '../../../domain/reminders';
import { useTimeReached } from '../../../hooks/useClock';
import { space } from '../../../theme/tokens';
import { EventFields } from '../components/EventFields';
import { LeaveGuard } from '../components/LeaveGuard';
import { selectEventsById } from '../eventsSlice';
import { saveEvent } from '../eventWrites';
import { useAttemptSave } from '../hooks/useAttemptSave';
import { useEventForm } from '../hooks/useEventForm';

export function EventEditorScreen({ navigation, route }) {
  const { eventId, day, picked } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const attemptSave = useAttemptSave();
  const now = useTimeReached();
  const form = useEventForm(useSelector(selectEventsById)[eventId], day);
  // The id is fixed from the start, so a second tap on Save writes the same event again.
  const [id] = useState(() => eventId ?? nanoid());
  const [silentEvent, setSilentEvent] = useState(null);
  const [saved, setSaved] = useState(false);
  const scroll = useRef(null);

  const linkContact = useEffectEvent(form.linkContact);
  useEffect(() => {
    if (picked) linkContact(picked);
  }, [picked]);

  useEffect(() => {
    if (saved) navigation.goBack();
  }, [navigation, saved]);

  function save(event) {
    setSilentEvent(null);
    Keyboard.dismiss();
    attemptSave(
      dispatch(saveEvent({ ...event, id })).then(() => setSaved(true)),
      t('editor.saveFailed'),
    );
  }

  function saveOrAsk(event) {
    if (event.reminders.some((reminder) => nextFiring(event, reminder, now))) save(event);
    else setSilentEvent(event);
  }

  function showErrors({ notes, ...nearTheTop }) {
    if (Object.keys(nearTheTop).length > 0) scroll.current.scrollTo({ y: 0 });
    else scroll.current.scrollToEnd();
  }

  return (
    <Screen>
      <TopBar
        title={t(eventId ? 'editor.editTitle' : 'editor.newTitle')}
        onClose={navigation.goBack}
      >
        <PillButton
          label={t('common.save')}
          onPress={() => form.handleSubmit(saveOrAsk, showErrors)()}
          style={styles.save}
        />
      </TopBar>
      <KeyboardAwareScrollView
        ref={scroll}
        bottomOffset={2 * space.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <EventFields form={form} />
      </KeyboardAwareScrollView>
      <LeaveGuard active={form.isDirty && !saved} />
      {silentEvent && (
        <Prompt
          title={t('editor.silentTitle')}
          body={t('editor.silentBody')}
          onDismiss={() => setSilentEvent(null)}
          actions={[
            { label: t('editor.keepEditing'), onPress: () => setSilentEvent(null) },
            { label: t('editor.saveAnyway'), onPress: () => save(silentEvent) },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  save: { minWidth: 80, marginRight: space.md },
  content: { paddingBottom: space.xl },
});
