import { useTranslation } from 'react-i18next';

import { ListRow, RowCard } from '@/components';

const GUIDELINES = [
  { name: 'respect', icon: 'heart-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
  { name: 'relevance', icon: 'megaphone-outline' },
  { name: 'reports', icon: 'flag-outline' },
] as const;

export function GuidelineList() {
  const { t } = useTranslation();
  return (
    <RowCard>
      {GUIDELINES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`community.guidelines.${name}.title`)}
          subtitle={t(`community.guidelines.${name}.message`)}
        />
      ))}
    </RowCard>
  );
}
