import type { RecipeCard } from '@calebasse/core';
import { type ReactElement, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { createStylesHook } from '@/lib/theme';
import { DishPicture } from './DishPicture';

const pendingDraws = new Set<() => void>();
let isScheduled = false;

/** The timer inside the frame callback lets that frame paint first. */
const scheduleNextDraw = (): void => {
  if (isScheduled || pendingDraws.size === 0) return;
  isScheduled = true;
  requestAnimationFrame(() => setTimeout(runNextDraw));
};

const runNextDraw = (): void => {
  const [draw] = pendingDraws;
  isScheduled = false;
  if (!draw) return;
  pendingDraws.delete(draw);
  draw();
  scheduleNextDraw();
};

/** For grids. Pictures appear one a frame after the text, so typing and scrolling never wait for them. */
export const DishThumbnail = ({
  dish,
  style,
}: {
  dish: RecipeCard | undefined;
  style: StyleProp<ViewStyle>;
}): ReactElement => {
  const styles = useStyles();
  const [drawnId, setDrawnId] = useState<string>();
  const id = dish?.id;

  useEffect(() => {
    const draw = (): void => setDrawnId(id);
    pendingDraws.add(draw);
    scheduleNextDraw();
    return () => void pendingDraws.delete(draw);
  }, [id]);

  return (
    <View style={[styles.placeholder, style]}>
      {dish && drawnId === id && (
        <DishPicture dish={dish} detail="thumb" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({ placeholder: { backgroundColor: colors.sunk } }));
