import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../types/navigation';
import { QueryPlaceholder } from '../../common';
import {
  Button,
  Footnote,
  LockIcon,
  QrCodeIcon,
  Screen,
  Sheet,
  TitleBar,
} from '../../ui';
import { usePaymentRequest } from '../hooks/usePaymentRequest';
import { ButtonRow } from './ButtonRow';
import { CancelRequestSheet } from './CancelRequestSheet';
import { ParticipantList } from './ParticipantList';
import { RequestCard } from './RequestCard';
import { RequestSkeleton } from './RequestSkeleton';
import { SendLinkButton } from './SendLinkButton';
import { SplitSummary } from './SplitSummary';

export function SplitScreen({
  navigation,
  route,
}: ScreenProps<'Split'>): ReactElement {
  const { t } = useTranslation();
  const query = usePaymentRequest(route.params.requestId);
  const [openSheet, setOpenSheet] = useState<'code' | 'cancellation'>();
  const request = query.data;
  const header = (
    <TitleBar title={t('splits.title')} onBack={navigation.goBack} />
  );

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  if (!request?.split) {
    return (
      <Screen header={header}>
        <QueryPlaceholder
          query={query}
          skeleton={<RequestSkeleton cardHeight={136} />}
        />
      </Screen>
    );
  }

  const isOpen = request.status === 'open';
  return (
    <Screen
      header={header}
      footer={
        isOpen ? (
          <>
            <SendLinkButton request={request} />
            <ButtonRow
              buttons={[
                {
                  icon: QrCodeIcon,
                  label: t('splits.showCode'),
                  onPress: () => setOpenSheet('code'),
                },
                {
                  icon: LockIcon,
                  label: t('receive.cancellation.split.action'),
                  onPress: () => setOpenSheet('cancellation'),
                },
              ]}
            />
          </>
        ) : (
          <>
            <Button label={t('common.done')} onPress={navigation.goBack} />
            <Footnote text={t('receive.closed')} />
          </>
        )
      }
    >
      <SplitSummary request={request} split={request.split} />
      <ParticipantList request={request} split={request.split} />
      {isOpen && openSheet === 'code' && (
        <Sheet title={t('receive.code')} onClose={closeSheet}>
          <RequestCard request={request} />
        </Sheet>
      )}
      {openSheet === 'cancellation' && (
        <CancelRequestSheet request={request} onClose={closeSheet} />
      )}
    </Screen>
  );
}
