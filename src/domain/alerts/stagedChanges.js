// The part of AlertScheduler that every implementation shares: changes wait until `commit`.

const noChanges = () => ({ cancelAll: false, cancel: new Set(), schedule: new Map() });

/** `write` receives `{ cancelAll, cancel, schedule, presentation, readThrough }`. */
export function stageChanges(write) {
  let staged = noChanges();
  return {
    schedule(alert) {
      staged.schedule.set(alert.id, alert);
      return alert.id;
    },
    cancel(id) {
      staged.schedule.delete(id);
      staged.cancel.add(id);
    },
    cancelAll() {
      staged = { ...noChanges(), cancelAll: true };
    },
    async commit({ presentation, readThrough }) {
      const { cancelAll, cancel, schedule } = staged;
      staged = noChanges();
      await write({
        cancelAll,
        cancel: [...cancel],
        schedule: [...schedule.values()],
        presentation,
        readThrough,
      });
    },
  };
}
