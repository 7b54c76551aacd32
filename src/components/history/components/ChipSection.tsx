import type { ReactElement } from 'react';
import { ChipGroup, Section, type SelectionProps } from '../../ui';

export function ChipSection<Value>(props: SelectionProps<Value>): ReactElement {
  return (
    <Section isMinor title={props.label}>
      <ChipGroup {...props} />
    </Section>
  );
}
