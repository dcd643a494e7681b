// Lays the Alarm screen over everything, open dialogs too, so that nothing typed is disturbed.
import { useSelector } from 'react-redux';
import { Overlay } from '../../../components/Overlay';
import { useServices } from '../../../hooks/useServices';
import { selectRinging } from '../alertsSlice';
import { AlarmScreen } from '../screens/AlarmScreen';

export function RingingAlarm() {
  const { alertScheduler } = useServices();
  const [alarm, ...waiting] = useSelector(selectRinging);
  if (!alarm || alertScheduler.hasOwnAlarmScreen) return null;
  return (
    <Overlay>
      <AlarmScreen alarm={alarm} waitingCount={waiting.length} />
    </Overlay>
  );
}
