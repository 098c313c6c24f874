import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';

import { useColors } from '@/core/theme';
import { getCategoryTone, radii, sizes } from '@/tokens';

import { RemoteImage } from './RemoteImage';

const INITIALS_SIZE_RATIO = 0.38;

interface AvatarProps {
  person: { fullName: string; avatarPath?: string | null };
  size?: number;
}

function getInitials(fullName: string): string {
  const [firstWord = '', ...otherWords] = fullName.trim().split(/\s+/);
  return `${firstWord.charAt(0)}${otherWords.at(-1)?.charAt(0) ?? ''}`.toUpperCase();
}

/** Initials, covered by the person's photo once it has loaded. */
export function Avatar({
  person: { fullName, avatarPath },
  size = sizes.iconTile,
}: AvatarProps): ReactNode {
  const { tint, text } = useColors().tones[getCategoryTone(fullName)];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <PaperAvatar.Text
        size={size}
        label={getInitials(fullName)}
        color={text}
        maxFontSizeMultiplier={1}
        labelStyle={{ fontSize: size * INITIALS_SIZE_RATIO, lineHeight: size }}
        style={{ backgroundColor: tint }}
      />
      {avatarPath && <RemoteImage path={avatarPath} style={styles.photo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', inset: 0, borderRadius: radii.pill },
});
