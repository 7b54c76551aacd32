/** Each role may do everything that the earlier ones may. */
export const ROLES = ['support', 'reviewer', 'administrator'] as const;

export type Role = (typeof ROLES)[number];
