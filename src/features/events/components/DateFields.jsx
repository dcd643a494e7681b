// Day and year are typed and the month is picked, so a date in 1960 needs no scrolling.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ChoiceField, TimeField } from '../../../components/PickerField';
import { FieldError, TextField } from '../../../components/TextField';
import { MONTHS } from '../../../domain/days';
import { RECURRENCES } from '../../../domain/eventSchema';
import { capitalised } from '../../../i18n/phrases';
import { useWording } from '../../../i18n/WordingProvider';
import { space } from '../../../theme/tokens';

export function DateFields({ form: { draft, event, yearText, errorOf, change } }) {
  const { t, format } = useWording();
  const { fontScale } = useWindowDimensions();
  // A field moves to the next line rather than shrink below this width.
  const atLeast = (width) => ({ flexGrow: 1, flexShrink: 1, width: width * fontScale });

  const dayError = errorOf('day');
  const yearError = errorOf('year');
  const months = MONTHS.map((value) => ({ value, label: capitalised(format.month(value)) }));
  const recurrences = RECURRENCES.map((value) => ({ value, label: t(`recurrence.${value}`) }));

  return (
    <View style={styles.fields}>
      <View>
        <View style={styles.line}>
          <TextField
            selectTextOnFocus
            label={t('editor.day')}
            keyboardType="number-pad"
            value={draft.day}
            error={Boolean(dayError)}
            onChangeText={(day) => change({ day })}
            style={atLeast(68)}
          />
          <ChoiceField
            label={t('editor.month')}
            options={months}
            value={draft.month}
            onChange={(month) => change({ month })}
            style={atLeast(130)}
          />
          <TextField
            selectTextOnFocus
            label={t(event.recurrence === 'yearly' ? 'editor.optionalYear' : 'editor.year')}
            keyboardType="number-pad"
            value={yearText}
            error={Boolean(yearError)}
            onChangeText={(year) => change({ year })}
            style={atLeast(140)}
          />
        </View>
        <FieldError>{dayError ?? yearError}</FieldError>
      </View>
      <View style={styles.line}>
        <TimeField
          label={t('editor.time')}
          value={draft.time}
          onChange={(time) => change({ time })}
          style={atLeast(120)}
        />
        <ChoiceField
          label={t('editor.repeats')}
          options={recurrences}
          value={event.recurrence}
          onChange={(recurrence) => change({ recurrence })}
          style={atLeast(160)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space.sm,
    rowGap: space.lg,
  },
});
