import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { getRefusalCode } from '../../../api/errors';
import { radii, spacing } from '../../../theme';
import { formatCalendarDate } from '../../../utils/formatDates';
import { Button, DetailList, ErrorNotice, Footnote, Screen } from '../../ui';
import {
  APPLICANT_FIELDS,
  listImageKinds,
  type KycDraft,
} from '../utils/kycDraft';

interface ReviewStepProps {
  draft: KycDraft;
  isSubmitting: boolean;
  error: Error | null;
  onSubmit: () => void;
  onClose: () => void;
}

export function ReviewStep({
  draft,
  isSubmitting,
  error,
  onSubmit,
  onClose,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { applicant, documentType, photos } = draft;
  const values = {
    ...applicant,
    birthDate: formatCalendarDate(t, applicant.birthDate),
    postalCode: applicant.postalCode.replace(/^\d{3}/, '$&-'),
  };
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={error} />
          {getRefusalCode(error) === 'KYC_ALREADY_SUBMITTED' ? (
            <Button label={t('common.close')} onPress={onClose} />
          ) : (
            <Button
              label={t('kyc.submit')}
              isLoading={isSubmitting}
              onPress={onSubmit}
            />
          )}
          <Footnote text={t('kyc.privacyNote')} />
        </>
      }
    >
      <DetailList
        details={[
          ...APPLICANT_FIELDS.map((field) => ({
            label: t(`kyc.fields.${field}`),
            value: values[field],
          })),
          {
            label: t('kyc.steps.document'),
            value: t(`kyc.documentTypes.${documentType}`),
          },
        ]}
      />
      <View style={styles.photos}>
        {listImageKinds(documentType).map((kind) => (
          <View key={kind} style={styles.figure}>
            <Image
              aria-hidden
              source={{ uri: photos[kind]?.uri }}
              style={styles.thumbnail}
            />
            <Footnote text={t(`kyc.steps.${kind}`)} />
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', gap: spacing.md },
  figure: { flex: 1, gap: spacing.xs },
  thumbnail: { aspectRatio: 1, borderRadius: radii.control, width: '100%' },
});
