import { runAction } from '../api.js';
import { createCard, createRow } from '../components.js';
import { createFormButton } from '../forms.js';

const PROMPTPAY_TYPES = [
  ['phone', 'Phone number'],
  ['tax_id', 'Tax id'],
  ['biller', 'Biller id'],
];
const OPTIONAL_HALF_FIELD = { required: false, isHalfWidth: true };

function createToggleRow({ title, caption, isOn, saveValue }) {
  const toggleButton = createFormButton({
    label: isOn ? 'Turn off' : 'Turn on',
    title,
    description: caption,
    onSubmit: () => saveValue(!isOn),
  });
  return createRow({ title, caption, status: isOn ? 'on' : 'off', actions: [toggleButton] });
}

function createAccountRow(account, saveSettings) {
  const { payeeName, bankName, accountNumber, promptPay } = account ?? {};
  const editButton = createFormButton({
    label: 'Edit',
    title: 'Payment account',
    submitLabel: 'Save',
    description: 'Without a payee, the app does not offer Pay.',
    fields: [
      { name: 'payeeName', label: 'Payee', value: payeeName, required: false },
      { ...OPTIONAL_HALF_FIELD, name: 'bankName', label: 'Bank', value: bankName },
      { ...OPTIONAL_HALF_FIELD, name: 'accountNumber', label: 'Account number', value: accountNumber },
      {
        ...OPTIONAL_HALF_FIELD,
        name: 'type',
        label: 'PromptPay type',
        options: PROMPTPAY_TYPES,
        value: promptPay?.type,
      },
      { ...OPTIONAL_HALF_FIELD, name: 'id', label: 'PromptPay id', value: promptPay?.id },
    ],
    onSubmit: ({ type, id, ...values }) =>
      saveSettings({ paymentAccount: values.payeeName ? { ...values, promptPay: id && { type, id } } : null }),
  });
  const details = [payeeName, bankName, accountNumber, promptPay && `PromptPay ${promptPay.id}`];
  return createRow({
    title: 'Payment account',
    caption: details.filter(Boolean).join(' · ') || 'Not set up',
    actions: [editButton],
  });
}

function createContactsCard(contacts, saveSettings) {
  const addButton = createFormButton({
    label: 'Add contact',
    variant: 'primary',
    fields: [
      { name: 'label', label: 'Name' },
      { name: 'phone', label: 'Phone', type: 'tel' },
    ],
    onSubmit: (contact) => saveSettings({ emergencyContacts: [...contacts, contact] }),
  });
  const rows = contacts.map((contact) => {
    const removeButton = createFormButton({
      label: 'Remove',
      variant: 'danger',
      description: `Residents no longer see ${contact.label}.`,
      onSubmit: () => saveSettings({ emergencyContacts: contacts.filter((other) => other !== contact) }),
    });
    return createRow({ title: contact.label, caption: contact.phone, actions: [removeButton] });
  });
  return createCard({ title: 'Emergency contacts', actions: [addButton], rows, emptyText: 'No contacts yet.' });
}

export function renderSettings(project, { projectId }) {
  const saveSettings = (settings) =>
    runAction('updateProject', { projectId, ...settings }).then(() => 'Settings saved.');
  return [
    createCard({
      title: project.name,
      rows: [
        createToggleRow({
          title: 'Joining',
          caption: 'While this is on, residents can join with an invitation code.',
          isOn: project.enabled,
          saveValue: (enabled) => saveSettings({ enabled }),
        }),
        createToggleRow({
          title: 'Repair requests',
          caption: 'While this is on, residents can request repairs.',
          isOn: project.isRepairEnabled,
          saveValue: (isRepairEnabled) => saveSettings({ isRepairEnabled }),
        }),
        createAccountRow(project.paymentAccount, saveSettings),
      ],
    }),
    createContactsCard(project.emergencyContacts, saveSettings),
  ];
}
