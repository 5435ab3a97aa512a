export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { card: 24, control: 16, cell: 12, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;
