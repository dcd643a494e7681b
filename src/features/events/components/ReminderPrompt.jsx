// Sets one reminder: how it alerts, how long before, and at what time.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chips } from '../../../components/Chips';
import { TimeField } from '../../../components/PickerField';
import { Prompt } from '../../../components/Prompt';
import { TextField } from '../../../components/TextField';
import { reminderSchema } from '../../../domain/eventSchema';
import { firesTogether, USUAL_OFFSETS } from '../../../domain/reminders';
import { wholeNumberIn } from '../../../domain/text';
import { space } from '../../../theme/tokens';
import { AlarmNeeds } from '../../alerts';
import { ModeChoice } from './ModeChoice';

const CUSTOM = -1;

const positionOf = ({ offsetValue, offsetUnit }) =>
  USUAL_OFFSETS.findIndex((it) => it.offsetValue === offsetValue && it.offsetUnit === offsetUnit);

function OffsetChoice({ reminder, onChange }) {
  const { t } = useTranslation();
  const [position, setPosition] = useState(positionOf(reminder));

  function choose(next) {
    setPosition(next);
    if (next !== CUSTOM) onChange(USUAL_OFFSETS[next]);
  }

  const usual = USUAL_OFFSETS.map(({ offsetValue: count, offsetUnit }, value) => ({
    value,
    label: count === 0 ? t('reminder.onTheDay') : t(`reminder.${offsetUnit}`, { count }),
  }));
  const units = ['days', 'weeks'].map((value) => ({ value, label: t(`reminder.unit.${value}`) }));

  return (
    <>
      <Chips
        wrap
        options={[...usual, { value: CUSTOM, label: t('reminder.custom') }]}
        value={position}
        onChange={choose}
      />
      {position === CUSTOM && (
        <View style={styles.custom}>
          <TextField
            inPrompt
            selectTextOnFocus
            label={t('reminder.amount')}
            keyboardType="number-pad"
            defaultValue={String(reminder.offsetValue)}
            onChangeText={(text) => onChange({ offsetValue: wholeNumberIn(text) })}
          />
          <Chips
            wrap
            options={units}
            value={reminder.offsetUnit}
            onChange={(offsetUnit) => onChange({ offsetUnit })}
          />
        </View>
      )}
    </>
  );
}

export function ReminderPrompt({ title, initial, others, onDone, onClose }) {
  const { t } = useTranslation();
  const [reminder, setReminder] = useState(initial);
  const [fault, setFault] = useState(null);

  function change(changes) {
    setReminder({ ...reminder, ...changes });
    setFault(null);
  }

  function confirm() {
    const { error } = reminderSchema.safeParse(reminder);
    if (error) setFault(error.issues[0].message);
    else if (others.some((other) => firesTogether(other, reminder))) setFault('reminderRepeated');
    else onDone(reminder);
  }

  return (
    <Prompt
      title={title}
      error={fault && t(`invalid.${fault}`)}
      onDismiss={onClose}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        { label: t('common.done'), onPress: confirm },
      ]}
    >
      <ModeChoice value={reminder.mode} onChange={(mode) => change({ mode })} />
      {reminder.mode === 'alarm' && <AlarmNeeds />}
      <OffsetChoice reminder={reminder} onChange={change} />
      <TimeField
        inPrompt
        label={t('reminder.time')}
        value={reminder.time}
        onChange={(time) => change({ time })}
        style={styles.time}
      />
    </Prompt>
  );
}

const styles = StyleSheet.create({
  custom: { gap: space.md },
  time: { marginTop: space.sm },
});
