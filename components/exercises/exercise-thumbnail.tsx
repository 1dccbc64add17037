import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { THUMBNAILS } from '@/assets/drawings/thumbnails';
import { RADII } from '@/constants/theme';
import type { Exercise } from '@/content/types';
import { createStylesHook } from '@/hooks/use-theme';

/** A bitmap of the drawing: as SVG, each row of a list would create about 100 native views. */
export function ExerciseThumbnail({ exercise }: { exercise: Exercise }): ReactElement {
  const styles = useStyles();
  return <Image source={THUMBNAILS[exercise.drawingAsset]} fadeDuration={0} style={styles.image} />;
}

const useStyles = createStylesHook((colors) => ({
  image: { width: 72, height: 54, borderRadius: RADII.control, backgroundColor: colors.backdrop },
}));
