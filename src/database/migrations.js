// The schema, one entry a version. A released entry is never edited: add another.
const MIGRATIONS = [
  `CREATE TABLE events (
     id TEXT PRIMARY KEY,
     title TEXT NOT NULL,
     type TEXT NOT NULL,
     month INTEGER NOT NULL,
     day INTEGER NOT NULL,
     year INTEGER,
     time TEXT NOT NULL,
     recurrence TEXT NOT NULL,
     contactId TEXT,
     contactName TEXT,
     contactPhone TEXT,
     contactPhotoUri TEXT,
     notes TEXT NOT NULL,
     source TEXT NOT NULL,
     importedDate TEXT,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL,
     revision TEXT NOT NULL,
     deleted INTEGER NOT NULL DEFAULT 0
   );

   CREATE TABLE reminders (
     id TEXT PRIMARY KEY,
     eventId TEXT NOT NULL REFERENCES events,
     position INTEGER NOT NULL,
     offsetValue INTEGER NOT NULL,
     offsetUnit TEXT NOT NULL,
     time TEXT NOT NULL,
     mode TEXT NOT NULL,
     settledThrough TEXT NOT NULL
   ) WITHOUT ROWID;
   CREATE INDEX remindersByEvent ON reminders (eventId);

   CREATE TABLE alerts (
     id TEXT PRIMARY KEY,
     reminderId TEXT NOT NULL,
     eventId TEXT NOT NULL,
     fireAt TEXT NOT NULL,
     mode TEXT NOT NULL,
     state TEXT NOT NULL,
     osNotificationId TEXT,
     edition TEXT,
     outcome TEXT,
     missed INTEGER NOT NULL,
     deliveredAt INTEGER,
     ringAt INTEGER
   ) WITHOUT ROWID;

   CREATE TABLE handover (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     presentation TEXT
   );

   CREATE TABLE settings (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     theme TEXT NOT NULL,
     language TEXT,
     defaultTime TEXT NOT NULL,
     alarmSound TEXT NOT NULL,
     autoImport INTEGER NOT NULL,
     importReminders TEXT,
     onboarded INTEGER NOT NULL,
     lastRescheduleAt TEXT
   );

   CREATE TABLE importExclusions (
     type TEXT NOT NULL,
     name TEXT NOT NULL,
     phone TEXT,
     month INTEGER NOT NULL,
     day INTEGER NOT NULL
   );
   CREATE UNIQUE INDEX oneExclusion ON importExclusions (type, name, ifnull(phone, ''), month, day);

   CREATE TABLE backupStatus (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     lastBackupAt INTEGER,
     promptAt INTEGER
   );

   CREATE TABLE replacedData (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     json TEXT NOT NULL
   );`,
];

export async function migrate(sql) {
  const { user_version: version } = await sql.getFirstAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Error(`The database has version ${version}, which needs a newer Chimeday`);
  }
  for (let next = version + 1; next <= MIGRATIONS.length; next += 1) {
    await sql.withTransactionAsync(() =>
      sql.execAsync(`${MIGRATIONS[next - 1]} PRAGMA user_version = ${next};`),
    );
  }
}
