// A journal's records while they are being changed.

export class JournalDraft {
  constructor(records, lastSeq) {
    this.records = new Map(records.map((record) => [record.id, record]));
    this.lastSeq = lastSeq;
  }

  /** Starts or changes the alert's one record, which takes the next `seq`. */
  record({ id, eventId, fireAt }, changes) {
    const fresh = { missed: false, deliveredAt: null, ringAt: null, selfSnoozes: 0 };
    const previous = this.records.get(id) ?? { id, eventId, fireAt, ...fresh };
    this.lastSeq += 1;
    this.records.set(id, { ...previous, ...changes, seq: this.lastSeq });
  }
}
