export function ScannerProvider({ children }) {
  return children;
}
