import type { Clock } from '../common/ports';

export const clock: Clock = {
  getTimestamp: () => Date.now(),

  getLocalDate(timestamp) {
    // Hermes's Date keeps the time zone of process start, and a formatter keeps
    // the one of its construction. Only a new formatter has the current zone.
    const formatter = new Intl.DateTimeFormat('en-US', {
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    // Hermes's formatToParts is unreliable on iOS.
    const [month, day, year] = formatter.format(timestamp).split('/');
    return `${year}-${month}-${day}`;
  },
};
