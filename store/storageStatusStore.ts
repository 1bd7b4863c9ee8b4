import { create } from "zustand";

/** An `invalid` record is replaced by its default. The other two may be intact, so they are left alone. */
export type StorageProblemCause = "invalid" | "newer-version" | "read-error";

interface StorageProblem {
  cause: StorageProblemCause;
  /** The record in the user's words, such as "quiz history". */
  recordLabel: string;
}

interface StorageStatus {
  isLoading: boolean;
  problems: readonly StorageProblem[];
}

export const useStorageStatusStore = create<StorageStatus>(() => ({
  isLoading: true,
  problems: [],
}));

export function reportStorageProblem(problem: StorageProblem): void {
  useStorageStatusStore.setState(({ problems }) => ({
    problems: [...problems, problem],
  }));
}

export function dismissStorageProblems(): void {
  useStorageStatusStore.setState({ problems: [] });
}

export function finishLoading(): void {
  useStorageStatusStore.setState({ isLoading: false });
}
