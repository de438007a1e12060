import { createContext, useContext } from 'react';

export const ConfigContext = createContext(null);

/** @returns {ReturnType<typeof import('../config/createConfig').createConfig>} */
export function useConfig() {
  return useContext(ConfigContext);
}
