import type { ReactNode } from 'react';

import { Icon } from '../Icon';
import { ListRow } from '../layout/ListRow';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

interface ChoiceRowProps {
  role: keyof typeof ICONS;
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow({ role, isChecked, ...props }: ChoiceRowProps) {
  const icon = ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      {...props}
      accessibility={{ role, 'aria-checked': isChecked }}
      leading={<Icon name={icon} size={24} color={isChecked ? 'link' : 'fieldBorder'} />}
      trailing={null}
    />
  );
}
