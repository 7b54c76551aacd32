import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHapticFeedback } from '../../../hooks/useHapticFeedback';
import { Button, Screen, StatusHeader } from '../../ui';
import type { CardAction, CardFailure } from '../utils/cardFailures';

interface CardFailureViewProps {
  failure: CardFailure;
  handlers: Record<CardAction, () => void>;
}

export function CardFailureView({
  failure: { actions, ...headerProps },
  handlers,
}: CardFailureViewProps): ReactElement {
  const { t } = useTranslation();
  const primaryAction = actions.at(-1);
  const isFinal = primaryAction === 'changeMethod';
  useHapticFeedback('error');

  return (
    <Screen
      isCentered
      footer={actions.map((action) => (
        <Button
          key={action}
          variant={action === primaryAction ? 'primary' : 'secondary'}
          label={t(`card.actions.${action}`)}
          onPress={handlers[action]}
        />
      ))}
    >
      <StatusHeader {...headerProps} tone={isFinal ? 'danger' : 'warning'} />
    </Screen>
  );
}
