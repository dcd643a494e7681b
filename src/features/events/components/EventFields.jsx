// Every field of the event editor.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chips } from '../../../components/Chips';
import { FieldError, TextField } from '../../../components/TextField';
import { EVENT_TYPES, hasValidDate, NO_CONTACT } from '../../../domain/eventSchema';
import { space } from '../../../theme/tokens';
import { ContactField } from './ContactField';
import { DateFields } from './DateFields';
import { ReminderList } from './ReminderList';

function FormText({ form, name, ...props }) {
  const { t } = useTranslation();
  const error = form.errorOf(name);
  return (
    <View style={styles.text}>
      <TextField
        label={t(`editor.${name}`)}
        value={form.draft[name]}
        error={Boolean(error)}
        onChangeText={(text) => form.change({ [name]: text })}
        {...props}
      />
      <FieldError>{error}</FieldError>
    </View>
  );
}

export function EventFields({ form }) {
  const { t } = useTranslation();
  const { event, change } = form;
  const types = EVENT_TYPES.map((value) => ({ value, label: t(`type.${value}`) }));

  return (
    <>
      <FormText form={form} name="title" />
      <Chips options={types} value={event.type} onChange={(type) => change({ type })} />
      <DateFields form={form} />
      <ContactField event={event} onUnlink={() => change(NO_CONTACT)} />
      <ReminderList
        reminders={event.reminders}
        event={hasValidDate(event) ? event : null}
        onChange={(reminders) => change({ reminders })}
      />
      <FormText
        form={form}
        name="notes"
        multiline
        style={styles.notes}
        contentStyle={styles.notesText}
      />
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
  notes: { marginTop: space.md },
  notesText: { minHeight: 96 },
});
