import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../hooks/usePermission';
import { CameraOffIcon, EmptyState, Screen } from '../../ui';
import { PermissionDenied } from './PermissionDenied';

interface CameraGateProps {
  /** Why the screen needs the camera. */
  purpose: string;
  /** The header and the footer of the screen that is shown without a camera. */
  header?: ReactNode;
  footer?: ReactNode;
  renderCamera: (onError: (error: Error) => void) => ReactElement;
}

/** Shows the camera once it is permitted, and otherwise what the user can do about it. */
export function CameraGate({
  purpose,
  header,
  footer,
  renderCamera,
}: CameraGateProps): ReactElement {
  const { t } = useTranslation();
  const permission = usePermission('camera');
  const [cameraError, setCameraError] = useState<Error>();

  if (permission === 'granted' && !cameraError) {
    return renderCamera(setCameraError);
  }
  return (
    <Screen header={header} footer={footer}>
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
    </Screen>
  );
}
