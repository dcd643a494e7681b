// The walk through the app that the screenshots follow. Each part starts where the last one ended.
import { readFileSync } from 'node:fs';

const exactly = (text) => new RegExp(`^${text}$`);

const scrollTo = (page, text) =>
  page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView());

async function chooseFile({ page, tap }, button, name, text) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(button)]);
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

async function shootSheet({ page, tap, shoot }, opener, name) {
  await tap(opener);
  await shoot(name);
  await page.touchscreen.tap(page.viewportSize().width / 2, 10);
}

async function onboarding({ page, t, tap, shoot }) {
  await page.getByText(t('onboarding.welcomeTitle')).waitFor();
  await shoot('welcome');
  await tap(t('common.continue'));
  await shoot('ask-notifications');
  await tap(t('onboarding.allowNotifications'));
  await shoot('ask-hibernation');
  await tap(t('common.openSettings'));
  await shoot('ask-import');
  await tap(t('common.notNow'));
  await shoot('upcoming-empty');
  await tap(t('tabs.contacts'), 'tab');
  await shoot('contacts-empty');
  await tap(t('tabs.upcoming'), 'tab');
}

async function editor(tools) {
  const { t, tap, shoot } = tools;
  await tap(t('upcoming.add'));
  await tap(t('common.save'));
  await shoot('editor-error');
  await shootSheet(tools, `${t('editor.month')},`, 'month-sheet');
  await shootSheet(tools, `${t('editor.repeats')},`, 'repeats-sheet');
  await tap(t('reminder.add'));
  await tap(t('reminder.mode.alarm'), 'radio');
  await tap(t('reminder.custom'));
  await shoot('reminder');
  await tap(`${t('reminder.time')},`);
  await shoot('time');
  await tap(exactly(t('common.ok')));
  await tap(t('common.done'));
  await tap(t('contact.link'));
  await shoot('contact-picker');
  await tap('Dr Patel');
  await shoot('number-sheet');
  await tap(/^\+44 ?20/);
  await shoot('editor-new');
  await tap(t('common.close'));
  await shoot('discard');
  await tap(t('editor.discard'));
}

async function events({ page, t, tap, shoot }) {
  await page.evaluate(() => window.phone.loadSamples());
  await shoot('upcoming');
  await tap("Mum's birthday");
  await shoot('detail');
  await tap(exactly(t('common.edit')));
  await shoot('editor');
  await tap(t('common.close'));
  await tap(exactly(t('common.back')));
  await tap('Ben Okafor');
  await shoot('detail-photo');
  await tap(exactly(t('common.back')));
  await scrollTo(page, 'Send the signed');
  await shoot('upcoming-long-title');
  await tap('Send the signed');
  await shoot('detail-long-title');
  await tap(t('common.delete'));
  await shoot('undo');
  await tap(t('common.undo'));
  await page.getByPlaceholder(t('upcoming.search')).fill('zzz');
  await shoot('no-match');
  await tap(t('upcoming.showAll'));
}

async function calendarAndContacts(tools) {
  const { t, tap, shoot } = tools;
  await tap(t('tabs.calendar'), 'tab');
  await tap(/(^|\D)10(\D|$)/);
  await shoot('calendar');
  await shootSheet(tools, `, ${t('calendar.jump')}`, 'calendar-jump');
  await tap(t('tabs.contacts'), 'tab');
  await shoot('contacts');
  await tap('Ben Okafor');
  await shoot('person');
  await tap(exactly(t('common.back')));
  await tap(t('import.fromContacts'));
  await shoot('import-preview');
  await tools.page.evaluate(() =>
    window.phone.inSystemSettings(({ contacts }) => (contacts.access = 'denied')),
  );
  await shoot('contacts-denied');
  await tap(exactly(t('common.back')));
}

async function settings(tools) {
  const { page, t, tap, shoot } = tools;
  await tap(t('tabs.settings'), 'tab');
  await shoot('settings');
  await shootSheet(tools, t('settings.theme'), 'theme-sheet');
  await shootSheet(tools, t('settings.language'), 'language-sheet');
  await shootSheet(tools, t('settings.alarmSound'), 'sound-sheet');
  await shootSheet(tools, t('backup.never'), 'backup-sheet');
  await scrollTo(page, t('settings.aboutHint'));
  await shoot('settings-data');
  await tap(t('backup.moveHint'));
  await shoot('move');
  await tap(exactly(t('common.back')));
  await tap(t('settings.aboutHint'));
  await shoot('about');
  await tap(t('about.licences'));
  await shoot('licences');
  await shootSheet(tools, '@babel/runtime', 'licence-sheet');
  await tap(exactly(t('common.back')));
  await tap(exactly(t('common.back')));
}

async function fileImport(tools) {
  const { t, tap, shoot } = tools;
  await tap(t('import.fromFileHint'));
  await shoot('file-import');
  await chooseFile(tools, t('import.chooseFile'), 'notes.csv', 'just some words');
  await shoot('file-refused');
  await chooseFile(
    tools,
    t('import.chooseAnother'),
    'dates.csv',
    'Name,Birthday\nIda,03/04/1980\nJo,soon',
  );
  await shoot('file-date-order');
  await tap(t('import.dayFirst'));
  await shoot('file-preview');
  await tap(t('import.confirm', { count: 1 }));
  const toast = tools.page.getByText(t('import.added', { count: 1 }));
  await toast.waitFor();
  await toast.waitFor({ state: 'detached' });
}

async function alerts({ page, t, tap, shoot }) {
  await tap(t('tabs.upcoming'), 'tab');
  await page.evaluate(() => {
    window.phone.powerOff();
    window.phone.advanceTo('2027-05-14T07:59');
    window.phone.powerOn();
  });
  await page.evaluate(() => window.phone.openApp());
  await page.getByText(t('alert.waiting', { count: 1 })).waitFor();
  await shoot('alarm-missed');
  await tap(t('scheduler.dismiss'));
  await tap(t('scheduler.dismiss'));
  await page.evaluate(() => window.phone.advanceTo('2027-05-14T08:00'));
  await page.getByText(t('scheduler.snooze')).waitFor();
  await shoot('alarm');
  await tap(t('scheduler.dismiss'));
  await shoot('missed-card');
  await tap(t('missed.showAll'));
  await shoot('missed');
  await tap(exactly(t('common.back')));
  await tap(t('missed.dismiss'));
}

async function health({ page, t, tap, shoot }) {
  await page.evaluate(() =>
    window.phone.inSystemSettings(({ phoneSettings }) => {
      phoneSettings.maker = 'xiaomi';
      phoneSettings.set({ notifications: false, exactAlarms: false });
    }),
  );
  await shoot('banner');
  await tap(t('tabs.settings'), 'tab');
  await tap(t('check.notifications.problem'));
  await shoot('health');
  await scrollTo(page, t('health.tryIt'));
  await shoot('health-history');
  await tap(exactly(t('common.back')));
}

async function restore(tools) {
  const { t, tap, shoot } = tools;
  await chooseFile(tools, t('backup.restoreHint'), 'other.json', '{}');
  await shoot('restore-refused');
  await tap(exactly(t('common.ok')));
  await tap(t('backup.never'));
  const [backup] = await Promise.all([tools.page.waitForEvent('download'), tap(t('backup.share'))]);
  await shoot('backup-kept');
  await tap(t('backup.keptYes'));
  await chooseFile(
    tools,
    t('backup.restoreHint'),
    'backup.json',
    readFileSync(await backup.path()),
  );
  await shoot('restore-confirm');
  await tap(t('backup.restore'));
  await shoot('restored');
}

export const TOUR = [
  onboarding,
  editor,
  events,
  calendarAndContacts,
  settings,
  fileImport,
  alerts,
  health,
  restore,
];
