// The default reminder time, and the alarm sound with its preview.
import { useState } from 'react';
import { Row } from '../../../components/Row';
import { TimePrompt } from '../../../components/TimePrompt';
import { ALARM_SOUNDS } from '../../../domain/settingsSchema';
import { useAttempt } from '../../../hooks/useAttempt';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../i18n/WordingProvider';
import { ChoiceRow } from '../../../preferences/ChoiceRow';
import { useSetting } from '../../../preferences/useSetting';

export function DefaultTimeRow() {
  const { t, format } = useWording();
  const [time, setTime] = useSetting('defaultTime');
  const [open, setOpen] = useState(false);
  const title = t('settings.defaultTime');
  return (
    <>
      <Row
        icon="clock-outline"
        title={title}
        description={format.time(time)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <TimePrompt title={title} value={time} onChoose={setTime} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

export function AlarmSoundRow() {
  const { t } = useWording();
  const { tones } = useServices();
  const attempt = useAttempt();
  const [sound, setSound] = useSetting('alarmSound');
  const options = ALARM_SOUNDS.map((value) => ({ value, label: t(`sound.${value}`) }));

  function choose(tone) {
    setSound(tone);
    attempt(tones.play(tone, { loop: false }));
  }

  return (
    <ChoiceRow
      staysOpen
      icon="music-note"
      title={t('settings.alarmSound')}
      options={options}
      value={sound}
      onChoose={choose}
      onClose={() => tones.stop()}
    />
  );
}
