// Up to five reminders, to add, change and remove.
import { useState } from 'react';
import { IconAction } from '../../../components/IconAction';
import { Row } from '../../../components/Row';
import { Hint, Section } from '../../../components/Section';
import { MAX_REMINDERS } from '../../../domain/limits';
import { firesTogether, momentOf, onTheDay, USUAL_OFFSETS } from '../../../domain/reminders';
import { reminderPhrase } from '../../../i18n/phrases';
import { useWording } from '../../../i18n/WordingProvider';
import { useSetting } from '../../../preferences/useSetting';
import { ReminderPrompt } from './ReminderPrompt';
import { ReminderRow } from './ReminderRow';

/** There are as many usual offsets as reminders allowed, so one is always free. */
const firstUnused = (reminders, time) =>
  USUAL_OFFSETS.map((offset) => ({ ...onTheDay(time), ...offset })).find(
    (usual) => !reminders.some((reminder) => firesTogether(reminder, usual)),
  );

export function ReminderList({ reminders, event = null, onChange }) {
  const wording = useWording();
  const { t } = wording;
  const [defaultTime] = useSetting('defaultTime');
  // One past the last reminder while a new one is being added.
  const [editedIndex, setEditedIndex] = useState(null);

  const allBut = (index) => reminders.filter((_, other) => other !== index);
  const edited = reminders[editedIndex];

  function finishEditing(reminder) {
    onChange([...reminders.slice(0, editedIndex), reminder, ...reminders.slice(editedIndex + 1)]);
    setEditedIndex(null);
  }

  return (
    <Section title={t('editor.reminderCount', { used: reminders.length, limit: MAX_REMINDERS })}>
      {reminders.map((reminder, index) => (
        <ReminderRow
          key={momentOf(reminder)}
          reminder={reminder}
          event={event}
          onPress={() => setEditedIndex(index)}
          action={
            <IconAction
              icon="close"
              label={t('reminder.remove', { reminder: reminderPhrase(wording, reminder) })}
              onPress={() => onChange(allBut(index))}
            />
          }
        />
      ))}
      {reminders.length < MAX_REMINDERS ? (
        <Row
          accent
          icon="plus"
          title={t('reminder.add')}
          onPress={() => setEditedIndex(reminders.length)}
        />
      ) : (
        <Hint>{t('invalid.reminderCount')}</Hint>
      )}
      {editedIndex !== null && (
        <ReminderPrompt
          title={t(edited ? 'reminder.edit' : 'reminder.add')}
          initial={edited ?? firstUnused(reminders, defaultTime)}
          others={allBut(editedIndex)}
          onDone={finishEditing}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
