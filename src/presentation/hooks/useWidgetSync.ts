// SCAFFOLD
export function useWidgetSync(): void {}
