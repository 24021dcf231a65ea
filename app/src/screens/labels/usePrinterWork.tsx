import { PrinterError } from '@hvac/core/labels/link';
import { useState, type ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { ProgressBar } from '../../components/States';

interface PrinterWork {
  run(work: (onProgress: (fraction: number) => void) => Promise<unknown>): Promise<void>;
  /** Progress while it sends, or what went wrong, which stays until the next try. */
  status: ReactElement | null;
}

export function usePrinterWork(): PrinterWork {
  const [percent, setPercent] = useState<number | null>(null);
  const [failure, setFailure] = useState<PrinterError | null>(null);

  async function run(work: Parameters<PrinterWork['run']>[0]): Promise<void> {
    setFailure(null);
    try {
      await work((fraction) => setPercent(Math.round(fraction * 100)));
    } catch (error) {
      if (!(error instanceof PrinterError)) throw error;
      setFailure(error);
    } finally {
      setPercent(null);
    }
  }

  function status(): ReactElement | null {
    if (percent !== null) return <ProgressBar label="Sending to the printer" fraction={percent / 100} />;
    if (failure?.problem !== 'denied') return failure && <Notice tone="danger">{failure.message}</Notice>;
    return (
      <PermissionNotice needs="Bluetooth" title="Can't use the printer">
        {failure.message}
      </PermissionNotice>
    );
  }

  return { run, status: status() };
}
