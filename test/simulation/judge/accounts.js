// One account for each alert that fell due: is the owner still owed it, and how did it end?

export class Accounts {
  all = [];
  byId = new Map();
  owed = new Set();

  /** An alert that is not `required` may come once, but is not owed. */
  fellDue(firing, required) {
    const earlier = this.byId.get(firing.id);
    if (earlier?.comesAgain === 'never') return;
    const account = {
      ...firing,
      required: required && earlier?.comesAgain !== 'may',
      // What holds if the clock reaches its time once more: 'never', 'may' or 'must'.
      comesAgain: 'never',
      wasShownBefore: Boolean(earlier?.shownAs || earlier?.wasShownBefore),
      fate: null,
      shownAs: null,
      rings: 0,
      isOver: false,
      mayBeLate: false,
      mayTurnMissed: false,
    };
    this.all.push(account);
    this.byId.set(account.id, account);
    if (account.required) this.owe(account, firing.dueAt);
  }

  owe(account, from) {
    account.owedFrom = from;
    this.owed.add(account);
  }

  /** The first fate stands, so a snooze is owed again but not counted again. */
  settle(account, fate) {
    if (account.fate === null || fate === 'lost') account.fate = fate;
    this.owed.delete(account);
  }

  /** A missed notice stands for its reminder's earlier misses too. */
  settleMissesUpTo({ reminderId, fireAt }) {
    for (const account of this.owed) {
      const isEarlier = account.reminderId === reminderId && account.fireAt <= fireAt;
      if (isEarlier && mayBeCalledMissed(account)) this.settle(account, 'stoodFor');
    }
  }

  /** Nothing is owed for now, and the account starts afresh if the alert falls due again. */
  reopen(account, comesAgain) {
    account.comesAgain = comesAgain;
    this.owed.delete(account);
  }

  count() {
    const counts = {
      due: 0,
      onTime: 0,
      missed: 0,
      stoodFor: 0,
      withdrawn: 0,
      lost: 0,
      repeated: 0,
    };
    for (const { required, fate, shownAs, wasShownBefore } of this.all) {
      if (shownAs && wasShownBefore) counts.repeated += 1;
      if (!required || fate === null) continue;
      counts.due += 1;
      counts[fate] += 1;
    }
    return counts;
  }
}

export const mayBeCalledMissed = (account) => account.shownAs !== 'onTime' || account.mayTurnMissed;
