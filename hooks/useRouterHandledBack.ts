/** On a phone, the system's back action always goes through the router. */
export function useRouterHandledBack(_isEnabled: boolean): void {}
