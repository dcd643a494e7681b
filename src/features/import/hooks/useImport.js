// Runs an import from its preview, then returns to the screen before it.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useToast } from '../../../hooks/useToast';
import { selectSettings } from '../../../preferences/preferencesSlice';
import { useAttemptSave } from '../../events';
import { importEvents } from '../importEvents';
import { importRemindersOf } from '../refreshContacts';

const PROGRESS_STEPS = 20;

/** `progress` is null until `start(chosen, unticked)` is called. */
export function useImport(fromContacts) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const attemptSave = useAttemptSave();
  const showToast = useToast();
  const settings = useSelector(selectSettings);
  const [importReminders, setReminders] = useState(settings.importReminders);
  const [progress, setProgress] = useState(null);
  const reminders = importRemindersOf({ ...settings, importReminders });

  async function run(chosen, unticked) {
    const onProgress = (done) => setProgress(Math.floor(done * PROGRESS_STEPS) / PROGRESS_STEPS);
    // Accepting the contacts' birthdays turns auto-import on, with the same choices.
    const forAutoImport = fromContacts && {
      refused: unticked,
      settings: { autoImport: true, importReminders },
    };
    await dispatch(importEvents({ chosen, reminders, onProgress, ...forAutoImport }));
    showToast({ text: t('import.added', { count: chosen.length }) });
    if (navigation.isFocused()) navigation.goBack();
  }

  function start(chosen, unticked) {
    setProgress(0);
    const allowRetry = (error) => {
      setProgress(null);
      throw error;
    };
    attemptSave(run(chosen, unticked).catch(allowRetry));
  }

  return { reminders, setReminders, progress, start };
}
