import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { useTranslation } from '@/shared/i18n';
import { BottomSheet, Chip, Row } from '@/shared/ui';

interface OptionFilterProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  /** Each option has the test id `<testID>-<value>`. */
  testID: string;
}

/** A chip that opens a sheet of mutually exclusive options. */
export function OptionFilter<Value extends string>(props: OptionFilterProps<Value>) {
  const { label, options, value, onChange, testID } = props;
  const { t } = useTranslation('encyclopedia');
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(selectedValue: Value | undefined) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Chip
        testID={testID}
        label={selectedOption?.label ?? label}
        trailingIcon={ChevronDown}
        isSelected={selectedOption ? true : undefined}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <Row isWrapping role="radiogroup" aria-label={label}>
          {[{ value: undefined, label: t('anyOption') }, ...options].map((option) => (
            <Chip
              key={option.label}
              testID={`${testID}-${option.value ?? 'any'}`}
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </Row>
      </BottomSheet>
    </>
  );
}
