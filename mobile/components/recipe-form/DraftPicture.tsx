import type { CountryCode, DishArt } from '@calebasse/core';
import { type ComponentProps, type ReactElement, useMemo } from 'react';
import { DishPicture } from '../dish-art/DishPicture';

/** Supplies the cloth until a country is chosen. */
const FALLBACK_COUNTRY: CountryCode = 'SN';

interface DraftPictureProps extends Omit<ComponentProps<typeof DishPicture>, 'dish'> {
  draft: { id: string; country: CountryCode | null; art: DishArt };
  imageUrl?: string | null;
}

export const DraftPicture = ({
  draft: { id, country, art },
  imageUrl = null,
  ...props
}: DraftPictureProps): ReactElement => {
  const dish = useMemo(
    () => ({ id, country: country ?? FALLBACK_COUNTRY, art, image_url: imageUrl }),
    [id, country, art, imageUrl],
  );
  return <DishPicture dish={dish} {...props} />;
};
