import type { OnProgress } from '@hvac/core/documents/files';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Button } from './Button';
import { Row, Stack } from './Layout';
import { ProgressBar } from './States';

class Stopped extends Error {}

interface StoppableWork {
  /** Resolves to undefined if the user stops the work or leaves the screen. */
  run<T>(work: (onProgress: OnProgress) => Promise<T>): Promise<T | undefined>;
  busy: boolean;
  /** A bar with a Stop button, while the work goes on. */
  progress: ReactElement | null;
}

export function useStoppableWork(label: string): StoppableWork {
  const [fraction, setFraction] = useState<number | null>(null);
  const stopping = useRef(false);
  function stop(): void {
    stopping.current = true;
  }
  useEffect(() => stop, []);

  async function run<T>(work: (onProgress: OnProgress) => Promise<T>): Promise<T | undefined> {
    stopping.current = false;
    setFraction(0);
    try {
      return await work((done) => {
        if (stopping.current) throw new Stopped();
        setFraction(Math.round(done * 100) / 100);
      });
    } catch (error) {
      if (error instanceof Stopped) return undefined;
      throw error;
    } finally {
      setFraction(null);
    }
  }

  const progress =
    fraction === null ? null : (
      <Row gap="md">
        <Stack grow>
          <ProgressBar label={label} fraction={fraction} />
        </Stack>
        <Button variant="link" label="Stop" onPress={stop} />
      </Row>
    );
  return { run, busy: fraction !== null, progress };
}
