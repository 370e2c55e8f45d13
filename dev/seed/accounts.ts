// The dev app entry imports this file, so it must not import Node modules.

export const DEMO_RESIDENTS = [
  { email: 'mali@example.com', displayName: 'Mali S.' },
  { email: 'anan@example.com', displayName: 'Anan S.' },
  { email: 'niran@example.com', displayName: 'Niran P.' },
] as const;

export const DEMO_INVITE_CODES = {
  unused: 'K7M2QX94',
  used: 'B4TR8WN2',
  expired: 'X9PD3HF6',
  unsupported: 'Z5GC7VA3',
} as const;
