// Lays the Alarm screen over everything, open dialogs too, so that nothing typed is disturbed.
import { Portal } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { useServices } from '../../../hooks/useServices';
import { selectRinging } from '../alertsSlice';
import { AlarmScreen } from '../screens/AlarmScreen';

export function RingingAlarm() {
  const { alertScheduler } = useServices();
  const [alarm, ...waiting] = useSelector(selectRinging);
  if (!alarm || alertScheduler.hasOwnAlarmScreen) return null;
  return (
    <Portal>
      <AlarmScreen alarm={alarm} waitingCount={waiting.length} />
    </Portal>
  );
}
