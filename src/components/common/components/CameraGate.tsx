import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { usePermission } from '../../../hooks/usePermission';
import { spacing } from '../../../theme';
import { CameraOffIcon, EmptyState } from '../../ui';
import { PermissionDenied } from './PermissionDenied';

interface CameraGateProps {
  /** Why the screen needs the camera. */
  purpose: string;
  renderCamera: (onError: (error: Error) => void) => ReactElement;
}

/** Shows the camera once it is permitted, and otherwise what the user can do about it. */
export function CameraGate({
  purpose,
  renderCamera,
}: CameraGateProps): ReactElement {
  const { t } = useTranslation();
  const permission = usePermission('camera');
  const [cameraError, setCameraError] = useState<Error>();

  if (permission === 'granted' && !cameraError) {
    return renderCamera(setCameraError);
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {permission === 'denied' && (
        <PermissionDenied
          icon={CameraOffIcon}
          title={t('common.cameraDenied')}
          description={purpose}
        />
      )}
      {permission === 'granted' && (
        <EmptyState
          icon={CameraOffIcon}
          title={t('common.cameraFailed')}
          description={t('common.cameraFailedDescription')}
          action={{
            label: t('common.retry'),
            onPress: () => setCameraError(undefined),
          }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
