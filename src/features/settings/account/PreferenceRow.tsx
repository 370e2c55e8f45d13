import { useState } from 'react';

import { ChoiceRow, type IconName, ListRow, RowCard, Sheet } from '@/components';

interface PreferenceRowProps<Value> {
  icon: IconName;
  title: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A row that names the selected option, and opens a sheet to choose another. */
export function PreferenceRow<Value>({ icon, title, options, selectedValue, onSelect }: PreferenceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value) {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find(({ value }) => value === selectedValue)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={title} onDismiss={() => setIsOpen(false)}>
        <RowCard>
          {options.map(({ value, label }) => (
            <ChoiceRow
              key={label}
              role="radio"
              title={label}
              isChecked={value === selectedValue}
              onPress={() => selectValue(value)}
            />
          ))}
        </RowCard>
      </Sheet>
    </>
  );
}
