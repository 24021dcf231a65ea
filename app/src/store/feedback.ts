import { create } from 'zustand';
import type { Tone } from '../constants/theme';

export interface Question {
  title: string;
  message?: string;
  answers: readonly { label: string; danger?: boolean }[];
  cancelLabel: string;
  settle(answer: number | null): void;
}

export interface Toast {
  message: string;
  tone: Tone;
}

interface Feedback {
  hosts: readonly string[];
  question: Question | null;
  toast: Toast | null;
}

export const useFeedback = create<Feedback>(() => ({ hosts: [], question: null, toast: null }));

export function registerHost(id: string): () => void {
  useFeedback.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
  return () => useFeedback.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
}

interface Asking {
  title: string;
  message?: string;
  cancelLabel?: string;
}

/** Resolves to the chosen answer's value, or null when it is dismissed. */
export function choose<const T>({
  answers,
  cancelLabel = 'Cancel',
  ...text
}: Asking & { answers: readonly { value: T; label: string; danger?: boolean }[] }): Promise<T | null> {
  useFeedback.getState().question?.settle(null);
  return new Promise((resolve) => {
    function settle(answer: number | null): void {
      useFeedback.setState({ question: null });
      resolve(answer === null ? null : (answers[answer]?.value ?? null));
    }
    useFeedback.setState({ question: { ...text, answers, cancelLabel, settle } });
  });
}

export async function confirm({
  label,
  danger,
  ...asking
}: Asking & { label: string; danger?: boolean }): Promise<boolean> {
  return (await choose({ ...asking, answers: [{ value: true, label, danger }] })) ?? false;
}

let toastTimer: ReturnType<typeof setTimeout> | undefined;

export function toast(message: string, tone: Tone = 'success'): void {
  clearTimeout(toastTimer);
  useFeedback.setState({ toast: { message, tone } });
  toastTimer = setTimeout(() => useFeedback.setState({ toast: null }), tone === 'success' ? 3000 : 8000);
}

/** Errors that reach a user are written for one, so the message is shown as it stands. */
export function showError(error: unknown): void {
  toast(error instanceof Error ? error.message : String(error), 'danger');
}
