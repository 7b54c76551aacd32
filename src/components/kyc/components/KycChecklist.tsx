import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, maxFontScales, sizes } from '../../../theme';
import type { Schemas } from '../../../types/api';
import { formatRelativeTime } from '../../../utils/formatDates';
import { AppText, Card, CircleCheckIcon, ClockIcon, ListItem } from '../../ui';

interface KycChecklistProps {
  kycCase: Schemas['KycCase'];
}

export function KycChecklist({ kycCase }: KycChecklistProps): ReactElement {
  const { t } = useTranslation();
  const isApproved = kycCase.status === 'approved';
  const reviewState = isApproved
    ? t('kyc.checklist.approved')
    : t('kyc.checklist.received', {
        time: formatRelativeTime(t, kycCase.submittedAt),
      });
  const documentName = t(`kyc.documentTypes.${kycCase.documentType}`);
  const submittedItems =
    kycCase.method === 'card'
      ? [
          {
            title: t('kyc.steps.declaration'),
            state: t('kyc.checklist.entered'),
          },
          { title: documentName, state: t('kyc.checklist.read') },
        ]
      : [
          {
            title: t('kyc.steps.applicant'),
            state: t('kyc.checklist.entered'),
          },
          { title: documentName, state: t('kyc.checklist.taken') },
          {
            title: t('kyc.steps.selfieImage'),
            state: t('kyc.checklist.taken'),
          },
        ];
  const items = [
    ...submittedItems.map((item) => ({ ...item, isDone: true })),
    {
      title: t('kyc.checklist.review'),
      state: reviewState,
      isDone: isApproved,
    },
  ];
  return (
    <Card>
      {items.map(({ title, state, isDone }) => (
        <ListItem
          key={title}
          title={title}
          leading={
            isDone ? (
              <CircleCheckIcon size={sizes.largeIcon} color={colors.success} />
            ) : (
              <ClockIcon size={sizes.largeIcon} color={colors.warning} />
            )
          }
          trailing={
            <AppText
              variant="label"
              color="muted"
              maxFontSizeMultiplier={maxFontScales.fixed}
            >
              {state}
            </AppText>
          }
        />
      ))}
    </Card>
  );
}
