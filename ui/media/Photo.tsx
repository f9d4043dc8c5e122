import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp } from 'react-native';
import { textOn } from '../../core/businesses/theme';
import { thumbnailOf } from '../../core/media/urls';
import { useColors } from '../../theme';
import { Txt } from '../Txt';

interface Props {
  url: string;
  /** Left out where the words beside the photo say what it is. */
  label?: string;
  small?: boolean;
  /** Shows all of it, rather than filling the frame. */
  whole?: boolean;
  style: StyleProp<ImageStyle>;
}

export function Photo({ url, label = '', small, whole, style }: Props): ReactNode {
  const { wash } = useColors();
  return (
    <Image
      source={{ uri: small ? thumbnailOf(url) : url }}
      recyclingKey={url}
      accessibilityLabel={label}
      contentFit={whole ? 'contain' : 'cover'}
      draggable={false}
      style={[!whole && { backgroundColor: wash }, style]}
    />
  );
}

interface AvatarProps {
  name: string;
  url: string | null | undefined;
  size?: number;
  /** A business's own colour. */
  ground?: string;
}

/** A round photo or logo, or else the first letter of the name. */
export function Avatar({ name, url, size = 40, ground }: AvatarProps): ReactNode {
  const colors = useColors();
  const round = { width: size, height: size, borderRadius: size / 2 };
  if (url) return <Photo small url={url} style={round} />;
  return (
    <View
      aria-hidden
      style={[styles.letter, round, { backgroundColor: ground ?? colors.accentWash }]}
    >
      <Txt
        written
        centred
        size={size > 60 ? 'title' : 'strong'}
        maxFontSizeMultiplier={1}
        style={{ color: ground ? textOn(ground) : colors.accent }}
      >
        {[...name][0]}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({ letter: { alignItems: 'center', justifyContent: 'center' } });
