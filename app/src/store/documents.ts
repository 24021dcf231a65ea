import type { Report } from '@hvac/core/document/report';
import type * as Engine from './documentEngine';

/** The one way into layout, fonts and the PDF library, which keeps them out of start-up. */
export const documentEngine = (): Promise<typeof Engine> => import('./documentEngine');

/** Makes the report a branded PDF and saves or shares it. `name` has no extension. */
export async function saveReport(report: Report, name: string): Promise<void> {
  return (await documentEngine()).saveReport(report, name);
}
