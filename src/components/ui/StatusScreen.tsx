import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Screen } from './Screen';
import { StatusHeader } from './StatusHeader';

interface StatusScreenProps extends ComponentProps<typeof StatusHeader> {
  header: ReactNode;
  action: ComponentProps<typeof Button>;
  children?: ReactNode;
}

/** A screen that reports one state and offers one action. */
export function StatusScreen({
  header,
  action,
  children,
  ...statusProps
}: StatusScreenProps): ReactElement {
  return (
    <Screen isCentered header={header} footer={<Button {...action} />}>
      <StatusHeader {...statusProps} />
      {children}
    </Screen>
  );
}
