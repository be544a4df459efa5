export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 28 } as const;

export const radii = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const minTouchTarget = 44;

export const maxContentWidth = 680;

export const minTabletWidth = 700;
