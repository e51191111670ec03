import type { OutboxKind, Waiting } from './kind';

const ENDING = '.recall';

export interface RecallSetup {
  /** Resolves once the server has answered every write that was handed over so far. */
  writesAnswered(): Promise<void>;
  /** An item that the person deleted has arrived, and cannot be taken back. */
  onTooLate(): void;
}

/** Names the recalls of a kind, for `useWaiting`. */
export const recallsOf = <Payload>({ name, payload }: OutboxKind<Payload>) => ({
  name: name + ENDING,
  payload,
});

export const isRecall = ({ kind }: Waiting) => kind.endsWith(ENDING);

/**
 * What takes a deleted item's place. Its write may have timed out, lost its answer or left from another tab, and
 * Firestore calls none back. So the kind undoes the write, or else the person is told if it has arrived.
 */
export const recallKind = (kind: OutboxKind, setup: RecallSetup): OutboxKind => ({
  ...recallsOf(kind),
  async send(item) {
    await setup.writesAnswered();
    if (await kind.arrived(item)) setup.onTooLate();
  },
  arrived: () => Promise.resolve(true),
  ...kind.recall,
});
