import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSelfie } from '@/domains/attendance/useSelfie';
import { radii, sizes } from '@/tokens';

import { RowCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { OpenSettingsButton } from '../ui/OpenSettingsButton';
import { useToast } from '../ui/Toast';

export function SelfieCard(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { photo, isCameraDenied, takePhoto, removePhoto } = useSelfie();
  return (
    <>
      {isCameraDenied && (
        <Notice tone="warning" icon={CameraOff} message={t('attendance.selfie.denied')}>
          <OpenSettingsButton />
        </Notice>
      )}
      <RowCard>
        {photo ? (
          <ListRow
            title={t('attendance.selfie.added')}
            subtitle={t('attendance.selfie.addedHint')}
            leading={
              <Image
                source={photo.uri}
                accessibilityLabel={t('attendance.selfie.label')}
                style={styles.thumbnail}
              />
            }
            trailing={
              <IconButton
                icon={X}
                variant="plain"
                label={t('attendance.selfie.remove')}
                onPress={removePhoto}
              />
            }
          />
        ) : (
          <ListRow
            icon={Camera}
            tone="primary"
            title={t('attendance.selfie.add')}
            subtitle={t('attendance.selfie.hint')}
            onPress={() => void takePhoto().catch(toast.showError)}
          />
        )}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radii.iconTile },
});
