import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useRuntime';
import { QueryPlaceholder } from '../../common';
import {
  Button,
  Card,
  DocumentIllustration,
  EmptyState,
  ListSkeleton,
  Notice,
  RadioItem,
  Screen,
  Section,
  SmartphoneIcon,
} from '../../ui';
import { useHasNfc } from '../hooks/useHasNfc';
import { useKycMethods } from '../hooks/useKycMethods';
import type { DocumentType, KycDraft } from '../utils/kycDraft';
import { CardMethodOption } from './CardMethodOption';

const DOCUMENT_TYPES: DocumentType[] = [
  'driversLicense',
  'myNumberCard',
  'residenceCard',
  'drivingHistoryCertificate',
  'specialPermanentResidentCertificate',
];

type MethodSelection = Pick<KycDraft, 'method' | 'documentType'>;

interface MethodStepProps {
  initialSelection: MethodSelection;
  onComplete: (selection: MethodSelection) => void;
}

export function MethodStep({
  initialSelection,
  onComplete,
}: MethodStepProps): ReactElement {
  const { t } = useTranslation();
  const { browser, config } = useServices();
  const [preferredMethod, setPreferredMethod] = useState(
    initialSelection.method
  );
  const [documentType, setDocumentType] = useState(
    initialSelection.documentType
  );
  const methodQuery = useKycMethods();
  const hasNfc = useHasNfc();

  if (!methodQuery.data) {
    return (
      <Screen>
        <QueryPlaceholder query={methodQuery} skeleton={<ListSkeleton />} />
      </Screen>
    );
  }

  const methods = methodQuery.data.filter((name) => name !== 'card' || hasNfc);
  const method = methods.includes(preferredMethod)
    ? preferredMethod
    : methods[0];
  if (!method) {
    return (
      <Screen>
        <EmptyState
          icon={SmartphoneIcon}
          title={t('card.failures.nfcUnsupported.title')}
          description={t('card.failures.nfcUnsupported.description')}
          action={{
            label: t('settings.support'),
            onPress: () => browser.openPage(config.supportUrl),
          }}
        />
      </Screen>
    );
  }

  function handleDocumentPress(type: DocumentType): void {
    setPreferredMethod('photos');
    setDocumentType(type);
  }

  return (
    <Screen
      footer={
        <Button
          label={t('common.next')}
          onPress={() => onComplete({ method, documentType })}
        />
      }
    >
      {methods.includes('card') && (
        <CardMethodOption
          isSelected={method === 'card'}
          onPress={() => setPreferredMethod('card')}
        />
      )}
      {methodQuery.data.includes('card') && !hasNfc && (
        <Notice message={t('card.nfcUnsupportedNote')} />
      )}
      {methods.includes('photos') && (
        <Section isMinor title={t('kyc.photoMethod')}>
          <Card>
            {DOCUMENT_TYPES.map((type) => (
              <RadioItem
                key={type}
                title={t(`kyc.documentTypes.${type}`)}
                subtitle={
                  type === 'myNumberCard' ? t('kyc.frontOnly') : undefined
                }
                leading={
                  <DocumentIllustration documentType={type} width={56} />
                }
                isSelected={method === 'photos' && type === documentType}
                onPress={() => handleDocumentPress(type)}
              />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
