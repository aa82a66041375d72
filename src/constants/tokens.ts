export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 12, card: 16, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 44, input: 48, button: 52 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const elevations = {
  card: '0 1px 4px rgba(15, 23, 42, 0.06)',
  raised: '0 1px 4px rgba(15, 23, 42, 0.22)',
} as const;

export const TRANSITION_DURATION_MS = 200;

/** How far beyond the screen a virtualized list mounts rows. */
export const LIST_DRAW_DISTANCE = 250;
