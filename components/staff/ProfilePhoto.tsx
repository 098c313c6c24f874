import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { Person } from '@/core/api/generated';
import { useServices } from '@/core/runtime';
import type { LocalFile } from '@/core/services';
import { createThemedStyles } from '@/core/theme';
import { radii, sizes, spacing } from '@/tokens';

import { Avatar } from '../ui/Avatar';
import { RowCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { OpenSettingsButton } from '../ui/OpenSettingsButton';
import { Sheet } from '../ui/Sheet';
import { useToast } from '../ui/Toast';
import { Touchable } from '../ui/Touchable';
import { useProfilePhotoSave } from './useProfilePhotoSave';

/** The user's avatar with a camera badge. Pressing it offers the camera, the library and removal. */
export function ProfilePhoto({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const { camera } = useServices();
  const { isSaving, savePhoto } = useProfilePhotoSave();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  function closeSheet(): void {
    setIsSheetOpen(false);
    setIsCameraDenied(false);
  }

  function applyPhoto(photo: LocalFile | null): void {
    closeSheet();
    savePhoto(photo);
  }

  async function selectPhoto(source: 'takePhoto' | 'pickPhoto'): Promise<void> {
    try {
      const result = await camera[source]('avatar');
      if (result === 'denied') setIsCameraDenied(true);
      else if (result !== 'cancelled') applyPhoto(result);
    } catch (error) {
      closeSheet();
      toast.showError(error);
    }
  }

  return (
    <>
      <Touchable
        aria-label={t('profile.photo.change')}
        aria-busy={isSaving}
        disabled={isSaving}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Avatar person={person} size={sizes.largeAvatar} />
        <View style={styles.badge}>
          {isSaving ? (
            <ActivityIndicator aria-hidden size={sizes.smallIcon} />
          ) : (
            <Icon icon={Camera} size={sizes.smallIcon} />
          )}
        </View>
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t('profile.photo.title')} onClose={closeSheet}>
          {isCameraDenied && (
            <Notice tone="warning" message={t('profile.photo.cameraDenied')}>
              <OpenSettingsButton />
            </Notice>
          )}
          <RowCard>
            <ListRow
              icon={Camera}
              tone="lecturers"
              title={t('file.takePhoto')}
              onPress={() => void selectPhoto('takePhoto')}
            />
            <ListRow
              icon={Images}
              tone="processes"
              title={t('profile.photo.choose')}
              onPress={() => void selectPhoto('pickPhoto')}
            />
            {person.avatarPath !== null && (
              <ListRow
                icon={Trash}
                tone="danger"
                title={t('profile.photo.remove')}
                trailing={false}
                onPress={() => applyPhoto(null)}
              />
            )}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { borderRadius: radii.button },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
