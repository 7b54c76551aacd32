import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readData } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useNewDeviceDeadline } from '../../../hooks/useNewDeviceDeadline';
import { useRuntime } from '../../../hooks/useRuntime';
import type { ScreenProps } from '../../../types/navigation';
import { formatRelativeTime } from '../../../utils/formatDates';
import {
  Button,
  CardReadingIllustration,
  Notice,
  Screen,
  SmartphoneIcon,
  StatusHeader,
  TitleBar,
} from '../../ui';
import { useKycMethods } from '../hooks/useKycMethods';
import { IllustratedHeader } from './IllustratedHeader';

export function DeviceVerificationScreen({
  navigation,
}: ScreenProps<'DeviceVerification'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const deadline = useNewDeviceDeadline();
  const isCardOffered = useKycMethods().data?.includes('card') ?? true;
  const review = useQuery({
    queryKey: queryKeys.deviceVerification,
    queryFn: () => readData(api.GET('/me/device-verification')),
  }).data;
  const canVerify = deadline && isCardOffered && review?.status !== 'pending';

  return (
    <Screen
      isCentered
      header={
        <TitleBar title={t('newDevice.title')} onBack={navigation.goBack} />
      }
      footer={
        canVerify ? (
          <Button
            label={t('newDevice.verify')}
            onPress={() =>
              navigation.navigate('KycForm', { purpose: 'deviceVerification' })
            }
          />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      {deadline ? (
        <>
          <IllustratedHeader
            illustration={<CardReadingIllustration />}
            title={t('newDevice.limitedUntil', {
              time: formatRelativeTime(t, deadline),
            })}
            description={t('newDevice.limits')}
          />
          {review?.status === 'pending' && (
            <Notice tone="warning" message={t('newDevice.underReview')} />
          )}
          {review?.rejectReason ? (
            <Notice tone="danger" message={review.rejectReason} />
          ) : null}
        </>
      ) : (
        <StatusHeader
          icon={SmartphoneIcon}
          tone="success"
          title={t('newDevice.verifiedTitle')}
          description={t('newDevice.verifiedDescription')}
        />
      )}
    </Screen>
  );
}
