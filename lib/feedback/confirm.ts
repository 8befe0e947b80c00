import { create } from "zustand";

interface Question {
  title: string;
  message?: string;
  /** The confirming button's label: a verb, never "OK". */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

export const useQuestion = create<{ asked?: Question & { answer(confirmed: boolean): void } }>(() => ({}));

export const dismissQuestion = () => useQuestion.getState().asked?.answer(false);

export function confirm(question: Question) {
  dismissQuestion();
  return new Promise<boolean>((resolve) => {
    const answer = (confirmed: boolean) => {
      useQuestion.setState({ asked: undefined });
      resolve(confirmed);
    };
    useQuestion.setState({ asked: { ...question, answer } });
  });
}
