// Asks before a changed editor is left, whether by its button, a gesture or the back key.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Prompt } from '../../../components/Prompt';
import { useServices } from '../../../hooks/useServices';

export function LeaveGuard({ active }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState(null);

  usePreventRemove(active, ({ data }) => setLeaveAction(data.action));
  // A change of time zone reloads the app, which would lose what was typed.
  useEffect(() => (active ? clock.holdZone() : undefined), [active, clock]);
  if (leaveAction === null) return null;

  const stay = () => setLeaveAction(null);
  function leave() {
    stay();
    navigation.dispatch(leaveAction);
  }

  return (
    <Prompt
      title={t('editor.discardTitle')}
      body={t('editor.discardBody')}
      onDismiss={stay}
      actions={[
        { label: t('editor.keepEditing'), onPress: stay },
        { label: t('editor.discard'), onPress: leave },
      ]}
    />
  );
}
