import { printAsync } from 'expo-print';
import { Platform } from 'react-native';

/** In points. */
export interface Paper {
  width: number;
  height: number;
}

/**
 * Opens the system's print service. The page must hold its own pictures and fonts, and set its own `@page` rule.
 * Resolves to false when the user is known to have cancelled, which only iOS reports.
 */
export async function printHtml(html: string, paper: Paper = { width: 595, height: 842 }): Promise<boolean> {
  try {
    await printAsync({ html, ...paper });
    return true;
  } catch (error) {
    if (Platform.OS === 'ios' && (error as { code?: string }).code === 'ERR_PRINT_INCOMPLETE') return false;
    throw error;
  }
}
