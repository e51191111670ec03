import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  /** The label of the button that agrees. */
  action: string;
  destructive?: boolean;
}

interface Confirmation {
  question: (Question & { answer: (agreed: boolean) => void }) | null;
  /** The mounted hosts. Only the last one asks, since iOS shows a modal only from the topmost one. */
  hosts: string[];
}

export const useConfirmation = create<Confirmation>(() => ({ question: null, hosts: [] }));

/** Asks before something that is hard to undo. */
export function confirm(question: Question): Promise<boolean> {
  useConfirmation.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean) => {
      useConfirmation.setState({ question: null });
      resolve(agreed);
    };
    useConfirmation.setState({ question: { ...question, answer } });
  });
}
