import { inviteCodeInputSchema, normalizeInviteCode, projectSchema } from './homes';

test.each(['k7m2-qx94', ' K7M2 QX94 ', 'K7M2\r\nQX94', 'k๗m๒–qx๙๔', 'Ｋ７Ｍ２ＱＸ９４'])(
  'normalises the invite code %j',
  (text) => {
    expect(normalizeInviteCode(text)).toBe('K7M2QX94');
  },
);

test.each(['', 'K7M2QX9', 'K7M2QX945', 'K7M2/X94', 'กขคงจฉชซ'])('rejects the invite code %j', (text) => {
  expect(inviteCodeInputSchema.safeParse(text).success).toBe(false);
});

test('keeps the emergency contacts of a project whose payment account is malformed', () => {
  const emergencyContacts = [{ label: 'Police', phone: '191' }];

  const project = projectSchema.parse({ id: 'p', name: 'P', enabled: true, emergencyContacts, paymentAccount: 7 });

  expect(project).toMatchObject({ emergencyContacts, paymentAccount: null });
});
