export function useWedgePause() {}
