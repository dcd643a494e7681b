// The preview page. The phone is a frame of its own, so the app sees a phone-sized window.
import { useEffect, useRef, useState } from 'react';
import { ClockControls, PowerControls, SettingSwitches, Tray } from './Controls';
import './desk.css';

const REFRESH_EVERY = 200;

export function Desk({ phoneUrl }) {
  const frame = useRef(null);
  const [{ phone }, setSeen] = useState({});
  const refresh = () => setSeen({ phone: frame.current.contentWindow?.phone });

  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_EVERY);
    return () => clearInterval(timer);
  }, []);

  return (
    <main className="desk">
      <iframe ref={frame} title="Phone" src={phoneUrl} allow="autoplay" />
      {phone && (
        <aside onClick={refresh} onChange={refresh}>
          <PowerControls phone={phone} />
          <ClockControls phone={phone} />
          <SettingSwitches phone={phone} />
          <Tray phone={phone} />
        </aside>
      )}
    </main>
  );
}
