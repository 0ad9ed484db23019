import { Chip, Row, Section } from '@/shared/ui';

interface ChoiceSectionProps<Value extends string> {
  title: string;
  /** Each chip has the test id `simulator-<name>-<value>`. */
  name: string;
  labels: Record<Value, string>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceSection<Value extends string>(props: ChoiceSectionProps<Value>) {
  const { title, name, labels, selectedValue, onSelect } = props;
  return (
    <Section title={title}>
      <Row isWrapping>
        {(Object.keys(labels) as Value[]).map((value) => (
          <Chip
            key={value}
            testID={`simulator-${name}-${value}`}
            label={labels[value]}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </Row>
    </Section>
  );
}
