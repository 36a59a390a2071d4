import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../stores/running-app';
import { Icon, type IconName } from './icon';

const LOADS_AS_IT_IS = /^(data|content|file|blob):/;
const SMALL_UP_TO = 56;
// Two sizes only, so that a phone's artwork cache stays small.
const [SMALL_PIXELS, LARGE_PIXELS] = [160, 900];

export interface CoverProps {
  artworkUrl: string | null;
  size: number;
  /** Shown where there is no artwork. */
  icon?: IconName;
  round?: boolean;
}

export function Cover({ artworkUrl, size, icon = 'music', round }: CoverProps): ReactElement {
  const isSmall = size <= SMALL_UP_TO;
  const uri = useArtworkUri(artworkUrl, isSmall ? SMALL_PIXELS : LARGE_PIXELS);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden bg-field"
      style={{ width: size, height: size, borderRadius: round ? size / 2 : isSmall ? 6 : 10 }}
    >
      <Icon name={icon} size={Math.min(size * 0.42, 56)} tone="faint" />
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** Artwork that cannot be had leaves the icon showing, which is all there is to say. */
function useArtworkUri(artworkUrl: string | null, pixels: number): string | null {
  const { findArtwork } = useDevice();
  const isDirect = artworkUrl !== null && LOADS_AS_IT_IS.test(artworkUrl);
  const wanted = isDirect ? null : artworkUrl;
  const { data } = useQuery({
    queryKey: ['artwork', wanted, pixels],
    queryFn: wanted && findArtwork ? () => findArtwork(wanted, pixels) : skipToken,
    throwOnError: false,
  });
  return isDirect ? artworkUrl : (data ?? null);
}
