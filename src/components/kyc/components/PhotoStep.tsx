import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useServices } from '../../../hooks/useRuntime';
import type { Photo, PhotoCamera } from '../../../services/CameraService';
import { CameraGate } from '../../common';
import { AppText, Button, CameraIcon, Notice, Screen } from '../../ui';
import type { DocumentType, ImageKind } from '../utils/kycDraft';
import { PhotoInstruction } from './PhotoInstruction';
import { Viewfinder } from './Viewfinder';

interface PhotoStepProps {
  kind: ImageKind;
  documentType: DocumentType;
  initialPhoto: Photo | undefined;
  onComplete: (photo: Photo) => void;
}

export function PhotoStep({
  kind,
  documentType,
  initialPhoto,
  onComplete,
}: PhotoStepProps): ReactElement {
  const { t } = useTranslation();
  const { PhotoView } = useServices().camera;
  const cameraRef = useRef<PhotoCamera>(null);
  const [photo, setPhoto] = useState(initialPhoto);
  const capture = useMutation({
    mutationFn: async () => setPhoto(await cameraRef.current?.takePhoto()),
  });
  const isSelfie = kind === 'selfieImage';

  if (photo) {
    return (
      <Screen
        footer={
          <>
            <Button
              variant="secondary"
              label={t('kyc.retake')}
              onPress={() => setPhoto(undefined)}
            />
            <Button
              label={t('kyc.usePhoto')}
              onPress={() => onComplete(photo)}
            />
          </>
        }
      >
        <AppText color="secondary">{t('kyc.checkPhoto')}</AppText>
        <Viewfinder>
          <Image
            accessible
            aria-label={t(`kyc.steps.${kind}`)}
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        </Viewfinder>
      </Screen>
    );
  }
  return (
    <CameraGate
      purpose={t('kyc.cameraPurpose')}
      renderCamera={(onError) => (
        <Screen
          footer={
            <Button
              icon={CameraIcon}
              label={t('kyc.takePhoto')}
              isLoading={capture.isPending}
              onPress={() => capture.mutate(undefined, { onError })}
            />
          }
        >
          <PhotoInstruction kind={kind} documentType={documentType} />
          {documentType === 'myNumberCard' && !isSelfie && (
            <Notice tone="warning" message={t('kyc.myNumberWarning')} />
          )}
          <Viewfinder guide={isSelfie ? 'face' : 'card'}>
            <PhotoView
              ref={cameraRef}
              position={isSelfie ? 'front' : 'back'}
              onError={onError}
            />
          </Viewfinder>
        </Screen>
      )}
    />
  );
}
