import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../types/navigation';
import { SaveTaxSlipsButton } from '../../common';
import {
  Button,
  Card,
  ImageIcon,
  ImageOffIcon,
  Notice,
  QrCodeIcon,
  Screen,
  StatusHeader,
  TitleBar,
} from '../../ui';
import { useCodeRouting } from '../hooks/useCodeRouting';
import { usePayableSlipCodes } from '../hooks/usePayableSlipCodes';
import { isSupportedCode } from '../utils/classifyCode';
import { PhotoCodeItem } from './PhotoCodeItem';

/** Shows the result of a photo that has no supported code, or several. */
export function PhotoCodesScreen({
  navigation,
  route,
}: ScreenProps<'PhotoCodes'>): ReactElement {
  const { t } = useTranslation();
  const { accountId, qrPayloads } = route.params;
  const { isPickingPhoto, rejection, openCode, pickPhoto } =
    useCodeRouting(accountId);
  const supportedPayloads = qrPayloads.filter(isSupportedCode);
  const slipPayloads = usePayableSlipCodes(qrPayloads);
  const hasChoices = supportedPayloads.length > 0;

  return (
    <Screen
      isCentered
      header={
        <TitleBar title={t('scan.photo.title')} onBack={navigation.goBack} />
      }
      footer={
        <>
          {rejection && <Notice tone="danger" message={rejection.message} />}
          <Button
            variant={hasChoices ? 'secondary' : 'primary'}
            icon={ImageIcon}
            label={t('scan.photo.pickAnother')}
            isLoading={isPickingPhoto}
            onPress={pickPhoto}
          />
          {slipPayloads.length > 1 && (
            <SaveTaxSlipsButton
              label={t('scan.photo.saveSlips', {
                slipCount: slipPayloads.length,
              })}
              qrPayloads={slipPayloads}
              accountId={accountId}
            />
          )}
        </>
      }
    >
      {hasChoices ? (
        <>
          <StatusHeader
            icon={QrCodeIcon}
            tone="accent"
            title={t('scan.photo.severalTitle', {
              codeCount: supportedPayloads.length,
            })}
            description={t('scan.photo.severalDescription')}
          />
          <Card>
            {supportedPayloads.map((qrPayload) => (
              <PhotoCodeItem
                key={qrPayload}
                qrPayload={qrPayload}
                onPress={() => openCode(qrPayload)}
              />
            ))}
          </Card>
        </>
      ) : (
        <StatusHeader
          icon={ImageOffIcon}
          tone="warning"
          title={
            qrPayloads.length > 0
              ? t('errors.UNSUPPORTED_CODE')
              : t('scan.photo.noCodeTitle')
          }
          description={t('scan.photo.noCodeDescription')}
        />
      )}
    </Screen>
  );
}
