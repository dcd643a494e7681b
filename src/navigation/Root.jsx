// The running app or, if its database will not open, the offer to try again.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Message } from '../components/Message';
import { Screen } from '../components/Screen';
import { RingingAlarm } from '../features/alerts';
import { followPhone, openData, selectStartup } from '../store/startup';
import { RootNavigator } from './RootNavigator';

export function Root() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isReady = useSelector(selectStartup) === 'ready';

  useEffect(() => (isReady ? dispatch(followPhone()) : undefined), [dispatch, isReady]);

  if (isReady) {
    return (
      <>
        <RootNavigator />
        <RingingAlarm />
      </>
    );
  }
  return (
    <Screen>
      <Message
        icon="database-alert-outline"
        title={t('startup.failedTitle')}
        body={t('startup.failedBody')}
        actions={[{ label: t('common.retry'), onPress: () => dispatch(openData()) }]}
      />
    </Screen>
  );
}
