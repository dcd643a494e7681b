// Small services that only note what they were asked to do.

export function createFakePhotos() {
  const fake = {
    async keep(sourceUri) {
      const name = encodeURIComponent(sourceUri);
      fake.kept.add(name);
      return name;
    },
    uriOf: decodeURIComponent,
    async keepOnly(names) {
      fake.kept = new Set(names.filter((name) => fake.kept.has(name)));
    },
    kept: new Set(),
  };
  return fake;
}

export function createFakeLinks() {
  const fake = {
    hasWhatsApp: async () => fake.whatsAppInstalled,
    async open(url) {
      fake.opened.push(url);
    },
    whatsAppInstalled: true,
    opened: [],
  };
  return fake;
}

export function createFakeTones() {
  const fake = {
    async play(tone, { loop }) {
      fake.playing = { tone, loop };
    },
    stop() {
      fake.playing = null;
    },
    playing: null,
  };
  return fake;
}

export function createFakeHaptics() {
  const felt = [];
  return {
    snooze: async () => felt.push('snooze'),
    dismiss: async () => felt.push('dismiss'),
    felt,
  };
}

export function createFakeAppearance() {
  const shown = [];
  return { show: async (theme, background) => shown.push({ theme, background }), shown };
}

export function createFakeFiles() {
  const fake = {
    pick: async () => fake.picked,
    async share(file) {
      fake.shared.push(file);
    },
    canSaveToFolder: true,
    async saveToFolder(file) {
      fake.saved.push(file);
      return true;
    },

    shared: [],
    saved: [],
    picked: null,
    /** Sets the file that the owner chooses in the system's picker. */
    offer({ name, text, bytes = new TextEncoder().encode(text), size = bytes.length }) {
      fake.picked = { name, size, readBytes: async () => bytes };
    },
  };
  return fake;
}
