import type { ReactElement } from 'react';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { TabParamList } from '../../../types/navigation';
import { Button } from '../../ui';

interface ExitButtonProps {
  label: string;
  variant?: 'secondary';
  tab: keyof TabParamList;
}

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
