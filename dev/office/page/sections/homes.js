import { runAction } from '../api.js';
import { createCard, createRow } from '../components.js';
import { createUnitField } from '../fields.js';
import { formatEnumValue, formatTime } from '../format.js';
import { createFormButton } from '../forms.js';

function createCodeRow({ id, unitLabel, role, expiresAt }) {
  return createRow({
    title: id,
    status: expiresAt < Date.now() ? 'expired' : 'unused',
    caption: `${unitLabel} · ${formatEnumValue(role)} · valid until ${formatTime(expiresAt)}`,
  });
}

function createMemberRow({ id: membershipId, unitLabel, displayName, email, role, joinedAt }) {
  const endButton = createFormButton({
    label: 'End membership',
    variant: 'danger',
    description: `${displayName} loses access to ${unitLabel} at once, and their future bookings there are cancelled.`,
    onSubmit: () => runAction('endMembership', { membershipId }).then(() => 'Membership ended.'),
  });
  return createRow({
    title: `${unitLabel} · ${displayName}`,
    caption: `${formatEnumValue(role)} · ${email} · joined ${formatTime(joinedAt)}`,
    actions: [endButton],
  });
}

function createHomeRow({ id, label, paymentReference }, members) {
  const residentNames = members.filter((member) => member.unitId === id).map((member) => member.displayName);
  const details = [
    residentNames.join(', ') || 'No residents',
    paymentReference && `biller reference ${paymentReference}`,
  ];
  return createRow({ title: label, caption: details.filter(Boolean).join(' · ') });
}

export function renderHomes({ units, members, inviteCodes }, { projectId }) {
  const issueButton = createFormButton({
    label: 'Issue code',
    variant: 'primary',
    fields: [
      { ...createUnitField(units), isHalfWidth: true },
      {
        name: 'role',
        label: 'Role',
        options: [
          ['owner', 'Owner'],
          ['tenant', 'Tenant'],
        ],
        isHalfWidth: true,
      },
      {
        name: 'moveInAt',
        label: 'Moved in (optional; shows visitors since then)',
        type: 'datetime-local',
        required: false,
      },
    ],
    onSubmit: (values) => runAction('issueInviteCode', values).then(({ code }) => `Code ${code} issued.`),
  });
  const addButton = createFormButton({
    label: 'Add home',
    fields: [
      { name: 'label', label: 'House or unit number' },
      { name: 'paymentReference', label: 'Biller reference (optional)', required: false },
    ],
    onSubmit: (values) => runAction('createUnit', { projectId, ...values }).then(() => `Home ${values.label} added.`),
  });

  return [
    createCard({
      title: 'Invitation codes',
      actions: [issueButton],
      rows: inviteCodes.filter((code) => !code.usedBy).map(createCodeRow),
      emptyText: 'No unused codes.',
    }),
    createCard({
      title: 'Homes',
      actions: [addButton],
      rows: units.map((unit) => createHomeRow(unit, members)),
      emptyText: 'No homes yet.',
    }),
    createCard({ title: 'Residents', rows: members.map(createMemberRow), emptyText: 'Nobody has joined yet.' }),
  ];
}
