import type { RecipeCard } from '@calebasse/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radius, size, spacing } from '@/lib/theme';
import { DishThumbnail } from '../dish-art/DishThumbnail';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface DishTileProps {
  label: string;
  caption?: string;
  /** Missing while the catalogue loads. */
  dish: RecipeCard | undefined;
  /** When given, the tile is a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
}

/** A country or a dish type, illustrated by one of its dishes. */
export const DishTile = ({
  label,
  caption,
  dish,
  isSelected,
  onPress,
}: DishTileProps): ReactElement => {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <DishThumbnail dish={dish} style={styles.picture} />
      <View style={styles.labels}>
        <Text variant="label" color={isSelected ? 'onPrimary' : 'ink'} isCentered>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" color="muted" isCentered>
            {caption}
          </Text>
        ) : null}
      </View>
      {isSelected && (
        <View style={styles.ring}>
          <View style={styles.tick}>
            <Icon name="checkmark" color="onPrimary" size={size.iconSmall} />
          </View>
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
  picture: { aspectRatio: 1.1 },
  labels: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
  },
  ring: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: spacing.xxs,
    borderRadius: radius.card,
    borderWidth: size.ring,
    borderColor: colors.primary,
  },
  tick: {
    padding: size.ring,
    borderRadius: radius.pill,
    borderWidth: size.ring,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));
