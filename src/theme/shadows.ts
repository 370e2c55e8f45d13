export const shadows = {
  card: '0 2px 8px rgba(10, 42, 94, 0.05)',
  raised: '0 8px 20px rgba(0, 101, 244, 0.25)',
  tabBar: '0 -2px 12px rgba(10, 20, 40, 0.1)',
  toast: '0 6px 20px rgba(8, 12, 22, 0.28)',
} as const;
