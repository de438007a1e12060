import { createContext, useContext } from 'react';

export const OpenSheetContext = createContext(null);

/** Returns a function that opens a line's sheet. Its parameter is the props of `StockTakeSheet`. */
export function useOpenSheet() {
  return useContext(OpenSheetContext);
}
