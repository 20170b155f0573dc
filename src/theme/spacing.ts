export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, sheet: 20, pill: 999 } as const;

export const sizes = { touchTarget: 48, button: 52 } as const;
