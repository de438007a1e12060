export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { card: 12, field: 16, sheet: 24, round: 999 };

export const sizes = {
  touchTarget: 48,
  mainControl: 56,
  formWidth: 560,
  listWidth: 720,
};

export const shadows = {
  raised: '0 2px 6px rgba(13, 22, 30, 0.12)',
  floating: '0 8px 24px rgba(13, 22, 30, 0.28)',
};

export const ANIMATION_DURATION_MS = 180;
