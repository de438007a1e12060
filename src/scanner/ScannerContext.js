import { createContext } from 'react';

/** Holds `{router: ScanRouter, wedgeFocus: WedgeFocus}`. */
export const ScannerContext = createContext(null);
