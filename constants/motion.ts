export const DURATION_MS = { fade: 180, rotation: 300, stamp: 420, notice: 4000 } as const;

export const OPACITY = { pressed: 0.6, disabled: 0.35 } as const;
