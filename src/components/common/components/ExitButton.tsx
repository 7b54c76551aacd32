import type { ReactElement } from 'react';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { TabParamList } from '../../../types/navigation';
import { Button } from '../../ui';

interface ExitButtonProps {
  label: string;
  variant?: 'primary' | 'secondary';
  tab: keyof TabParamList;
}

/** Closes the flow and shows `tab`. */
export function ExitButton({
  tab,
  ...buttonProps
}: ExitButtonProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Button
      {...buttonProps}
      onPress={() => navigation.popTo('Tabs', { screen: tab })}
    />
  );
}
