// replaced by the native adapters
