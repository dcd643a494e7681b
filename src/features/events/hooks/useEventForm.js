// The editor's form: its values, the event that they describe, and their errors.
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { eventSchema } from '../../../domain/eventSchema';
import { dayOf } from '../../../domain/wallTime';
import { useTimeReached } from '../../../hooks/useClock';
import { useSetting } from '../../../preferences/useSetting';
import { changesForContact, draftOf, eventOf, newDraft, yearTextOf } from '../domain/draft';

const validate = standardSchemaResolver(eventSchema);

export function useEventForm(existing, chosenDay) {
  const { t } = useTranslation();
  const now = useTimeReached();
  const [defaultTime] = useSetting('defaultTime');
  const [startsOn] = useState(chosenDay ?? dayOf(now));
  const context = { startsOn, defaultTime, now };

  const { control, formState, handleSubmit, setValue, trigger } = useForm({
    defaultValues: existing ? draftOf(existing) : newDraft(startsOn),
    resolver: (values, _, options) => validate(eventOf(values, context), context, options),
  });
  const { errors, dirtyFields, isDirty, isSubmitted } = formState;
  const draft = useWatch({ control });

  function change(changes) {
    for (const [name, value] of Object.entries(changes))
      setValue(name, value, { shouldDirty: true });
    // The date's fields are checked together, so mending one can clear another's error.
    if (isSubmitted) trigger();
  }

  function linkContact(picked) {
    const hasDate = Boolean(existing || dirtyFields.day || dirtyFields.month || dirtyFields.year);
    change(changesForContact(draft, picked, hasDate));
  }

  return {
    draft,
    yearText: yearTextOf(draft, context),
    event: eventOf(draft, context),
    errorOf: (name) => errors[name] && t(`invalid.${errors[name].message}`),
    isDirty,
    change,
    linkContact,
    handleSubmit,
  };
}
