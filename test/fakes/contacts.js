// The phone's address book, with its permission.

export function createFakeContacts(people = []) {
  const fake = {
    readAccess: async () => fake.access,
    async requestAccess() {
      if (fake.access === 'undetermined') fake.access = fake.answer;
      return fake.access;
    },
    async shareMore() {
      fake.people = [...fake.people, ...fake.notShared.splice(0)];
    },
    async readAll() {
      if (!['granted', 'limited'].includes(fake.access)) throw new Error('Missing permission');
      return fake.people;
    },

    people,
    notShared: [],
    access: 'undetermined',
    /** What the owner chooses when the system asks. */
    answer: 'granted',
  };
  return fake;
}
