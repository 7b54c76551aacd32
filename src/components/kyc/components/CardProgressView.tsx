import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, sizes } from '../../../theme';
import {
  Button,
  Card,
  CardReadingIllustration,
  ListItem,
  ProgressBar,
  Screen,
  ShieldCheckIcon,
  SmartphoneIcon,
} from '../../ui';
import { IllustratedHeader } from './IllustratedHeader';

const TIPS = [
  { name: 'removeCase', Icon: SmartphoneIcon },
  { name: 'individualNumber', Icon: ShieldCheckIcon },
] as const;

interface CardProgressViewProps {
  /** Undefined until a card is found. */
  progress: number | undefined;
  isSigned: boolean;
  onCancel: () => void;
}

export function CardProgressView({
  progress,
  isSigned,
  onCancel,
}: CardProgressViewProps): ReactElement {
  const { t } = useTranslation();
  const readingPhase = progress === undefined ? 'waiting' : 'reading';
  const phase = isSigned ? 'verifying' : readingPhase;
  return (
    <Screen
      isCentered
      footer={
        <Button
          variant="secondary"
          label={isSigned ? t('common.processing') : t('card.stop')}
          isLoading={isSigned}
          onPress={onCancel}
        />
      }
    >
      <IllustratedHeader
        illustration={<CardReadingIllustration />}
        title={t(`card.phases.${phase}.title`)}
        description={t(`card.phases.${phase}.description`)}
      />
      <ProgressBar fraction={isSigned ? 1 : (progress ?? 0)} />
      <Card>
        {TIPS.map(({ name, Icon }) => (
          <ListItem
            key={name}
            title={t(`card.tips.${name}`)}
            titleVariant="label"
            titleColor="secondary"
            leading={<Icon size={sizes.icon} color={colors.accent} />}
          />
        ))}
      </Card>
    </Screen>
  );
}
