import { Switch } from 'react-native-paper';

import type { IconGlyph } from '../primitives/Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  icon: IconGlyph;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID: string;
}

export function SwitchRow({ value, onChange, disabled, testID, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          testID={testID}
          aria-label={rowProps.title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
        />
      }
    />
  );
}
