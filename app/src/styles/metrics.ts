export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 12, card: 16, sheet: 24, pill: 999 } as const;
export const sizes = { touchTarget: 48, button: 54, input: 62, row: 62, iconBox: 40 } as const;
