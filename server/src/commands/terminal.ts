import { createInterface } from 'node:readline/promises';
import { text } from 'node:stream/consumers';

/** Typed without being shown, or else everything that is piped in, such as the file that the app saved. */
export async function askSecret(prompt: string): Promise<string> {
  if (!process.stdin.isTTY) return text(process.stdin);
  // With no output stream, the terminal's keys are read but never echoed.
  const lines = createInterface({ input: process.stdin, terminal: true });
  lines.on('SIGINT', () => process.exit(130));
  process.stderr.write(prompt);
  try {
    return await lines.question('');
  } finally {
    lines.close();
    process.stderr.write('\n');
  }
}

/** One line that rewrites itself, and is gone by the time anything else is printed. A log gets nothing. */
export function showProgress(stage: string, fraction: number): void {
  if (process.stderr.isTTY) process.stderr.write(`\x1b[K${stage} ${Math.floor(fraction * 100)}%\r`);
}
