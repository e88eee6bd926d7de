export function usePremiumLifecycle(): void {}
