/** Branchline's mark on a 24-unit grid: a line with two stops, and a branch to a third. */
export const MARK_PATH =
  'M7 7.5v9M7 2.5a2.5 2.5 0 1 0 0 5a2.5 2.5 0 1 0 0-5M7 16.5a2.5 2.5 0 1 0 0 5a2.5 2.5 0 1 0 0-5' +
  'M17.5 7.5a2.5 2.5 0 1 0 0 5a2.5 2.5 0 1 0 0-5M7 15.5l4.6-4.6a3 3 0 0 1 2.1-.9H15';
