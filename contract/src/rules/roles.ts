export const roles = ['consumer', 'business', 'operator'] as const;
export type Role = (typeof roles)[number];
