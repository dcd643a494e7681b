// The controls beside the simulated phone.
import { DAY, HOUR, MINUTE } from '../src/domain/days';
import { CHECKS } from '../src/domain/health';
import en from '../src/i18n/locales/en.json';

const JUMPS = {
  '+1 min': MINUTE,
  '+10 min': 10 * MINUTE,
  '+1 hour': HOUR,
  '+1 day': DAY,
  '+30 days': 30 * DAY,
};

const SWITCHES = [
  ...CHECKS.filter((check) => check !== 'sync').map((check) => ({
    label: en.check[check].name,
    read: ({ phoneSettings }) => phoneSettings.checks[check] !== false,
    write: ({ phoneSettings }, on) => phoneSettings.set({ [check]: on }),
  })),
  {
    label: 'Contacts',
    read: ({ contacts }) => contacts.access !== 'denied',
    write: ({ contacts }, on) => (contacts.access = on ? 'granted' : 'denied'),
  },
  {
    label: 'WhatsApp installed',
    read: ({ links }) => links.whatsAppInstalled,
    write: ({ links }, on) => (links.whatsAppInstalled = on),
  },
  {
    label: 'Maker leaves apps running',
    read: ({ phoneSettings }) => phoneSettings.maker === 'google',
    write: ({ phoneSettings }, on) => (phoneSettings.maker = on ? 'google' : 'xiaomi'),
  },
  {
    label: 'System has real alarms',
    read: ({ phoneSettings }) => phoneSettings.hasSystemAlarms,
    write: ({ phoneSettings }, on) => (phoneSettings.hasSystemAlarms = on),
  },
];

export function PowerControls({ phone }) {
  const { isOn, store } = phone.screen;
  return (
    <section>
      <h2>Simulated phone</h2>
      <button onClick={isOn ? phone.powerOff : phone.powerOn}>
        {isOn ? 'Power off' : 'Power on'}
      </button>
      <button disabled={!isOn} onClick={store ? phone.closeApp : phone.openApp}>
        {store ? 'Close app' : 'Open app'}
      </button>
      <button disabled={!store} onClick={phone.loadSamples}>
        Load sample events
      </button>
    </section>
  );
}

export function ClockControls({ phone }) {
  const { alertScheduler, clock } = phone.services;
  // An alert that fell due while the phone was off is in the past, and time only moves on.
  const canJump =
    Number.isFinite(alertScheduler.nextWakeAt()) && alertScheduler.nextWakeAt() > clock.now();
  return (
    <section>
      <h2>
        {new Date(clock.now()).toLocaleString('en-GB', { dateStyle: 'full', timeStyle: 'medium' })}
      </h2>
      {Object.entries(JUMPS).map(([label, duration]) => (
        <button key={label} onClick={() => phone.advanceTo(clock.now() + duration)}>
          {label}
        </button>
      ))}
      <button disabled={!canJump} onClick={() => phone.advanceTo(alertScheduler.nextWakeAt() + 1)}>
        Jump to next alert
      </button>
    </section>
  );
}

export function SettingSwitches({ phone }) {
  const flip = (write) => (event) =>
    phone.inSystemSettings((services) => write(services, event.target.checked));
  return (
    <section>
      <h2>System settings (untick for a problem)</h2>
      {SWITCHES.map(({ label, read, write }) => (
        <label key={label}>
          <input type="checkbox" checked={read(phone.services)} onChange={flip(write)} /> {label}
        </label>
      ))}
      <label>
        <input
          type="checkbox"
          defaultChecked
          onChange={flip(({ alertScheduler }, on) => alertScheduler.throw(!on))}
        />{' '}
        Scheduler reachable
      </label>
    </section>
  );
}

export function Tray({ phone }) {
  const { alertScheduler, links } = phone.services;
  const notices = [...alertScheduler.tray.values()].reverse();

  function tap(id, action) {
    alertScheduler.tap(id, action);
    phone.openApp();
  }

  return (
    <section aria-label="Notification tray">
      <h2>Notification tray</h2>
      {notices.length === 0 && <p>No notifications</p>}
      {notices.map(({ id, title, body, contact }) => (
        <article key={id}>
          <button className="notice" onClick={() => tap(id, 'open')}>
            <strong>{title}</strong>
            {body}
          </button>
          {contact?.phone &&
            ['whatsapp', 'call', 'sms'].map((action) => (
              <button key={action} onClick={() => tap(id, action)}>
                {alertScheduler.presentation().labels[action]}
              </button>
            ))}
        </article>
      ))}
      {links.opened.length > 0 && <p>Last link opened: {links.opened.at(-1)}</p>}
    </section>
  );
}
