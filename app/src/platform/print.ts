import { printAsync, type PrintOptions } from 'expo-print';
import { Platform } from 'react-native';

/** In points. */
export interface Paper {
  width: number;
  height: number;
}

/** Resolves to false when the user is known to have cancelled, which only iOS reports. The phone only. */
export async function startPrinting(options: PrintOptions): Promise<boolean> {
  try {
    await printAsync(options);
    return true;
  } catch (error) {
    if (Platform.OS === 'ios' && (error as { code?: string }).code === 'ERR_PRINT_INCOMPLETE') return false;
    throw error;
  }
}

/** Opens the system's print service. The page must hold its own pictures and fonts, and set its own `@page` rule. */
export function printHtml(html: string, paper: Paper = { width: 595, height: 842 }): Promise<boolean> {
  return startPrinting({ html, ...paper });
}
