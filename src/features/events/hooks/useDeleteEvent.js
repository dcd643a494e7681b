import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAttempt } from '../../../hooks/useAttempt';
import { useToast } from '../../../hooks/useToast';
import { deleteEvent, finishDelete, undoDelete } from '../eventWrites';

/** Returns a function that deletes an event and offers to undo that. */
export function useDeleteEvent() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const showToast = useToast();

  async function remove(event) {
    await dispatch(deleteEvent(event));
    showToast({
      text: t('upcoming.deleted', { title: event.title }),
      action: { label: t('common.undo'), onPress: () => attempt(dispatch(undoDelete(event))) },
      onLapse: () => attempt(dispatch(finishDelete(event))),
    });
  }

  return (event) => attempt(remove(event));
}
