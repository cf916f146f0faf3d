import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { GenerationOptions } from '@/services/ai/run-generation';

export type Generation<Input> = {
  isRunning: boolean;
  hasFailed: boolean;
  /** Within 0..1. */
  progress: number;
  startGeneration: (input: Input) => void;
  cancelGeneration: () => void;
};

/** Runs one generation at a time. Cancelling or unmounting aborts it, which also opens the `NetworkGate`. */
export function useGeneration<Input, Result>(
  generateResult: (input: Input, options: GenerationOptions) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): Generation<Input> {
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: ({ input, signal }: { input: Input; signal: AbortSignal }) =>
      generateResult(input, { signal, onProgress: setProgress }),
    // The variables hold the notes, which must not outlive their screen.
    gcTime: 0,
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startGeneration(input: Input): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    setProgress(0);
    mutation.mutate({ input, signal: controllerRef.current.signal }, { onSuccess: (result) => onSuccess?.(result) });
  }

  function cancelGeneration(): void {
    controllerRef.current?.abort();
    mutation.reset();
  }

  return { isRunning: mutation.isPending, hasFailed: mutation.isError, progress, startGeneration, cancelGeneration };
}
