export const spacing = {
  tiny: 4,
  small: 8,
  gap: 12,
  medium: 16,
  large: 24,
  huge: 32,
};

export const radii = { small: 12, card: 16, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
