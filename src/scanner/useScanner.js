export function useScanner() {}
export function usePromptScanner() {}
