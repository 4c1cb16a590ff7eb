import type { CountryCode, RecipeContent } from '@calebasse/core';
import { RECIPE_LIMITS } from '@calebasse/core/ingredient-lines';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormText } from '@/lib/i18n/use-form-text';
import { radius, size } from '@/lib/theme';
import { TextField } from '../ui/TextField';
import { ArtFields } from './ArtFields';
import { SideColumnLayout } from './Columns';
import { DraftPicture } from './DraftPicture';
import type { FieldProps } from './field-props';

interface PictureFieldProps extends FieldProps<Pick<RecipeContent, 'art' | 'image_url'>> {
  /** Seeds the drawing's layout. */
  recipeId: string;
  /** Chooses the drawing's cloth. */
  country: CountryCode | null;
}

export const PictureField = ({
  value: { art, image_url },
  onChange,
  errors,
  recipeId,
  country,
}: PictureFieldProps): ReactElement => {
  const t = useFormText();
  const [isEditingUrl, setIsEditingUrl] = useState(false);
  // A half-typed address would send a request to a different host at each keystroke.
  const canLoadPhoto = !isEditingUrl && image_url?.startsWith('https://');
  return (
    <SideColumnLayout
      side={
        <DraftPicture
          draft={{ id: recipeId, country, art }}
          imageUrl={canLoadPhoto ? image_url : null}
          detail="full"
          style={styles.picture}
        />
      }
    >
      <ArtFields
        value={art}
        onChange={(newArt) => onChange({ art: newArt, image_url })}
        errors={errors}
      />
      <TextField
        label={t('picture.photo')}
        hint={t('picture.photoHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={RECIPE_LIMITS.textLength}
        value={image_url ?? ''}
        onChangeText={(text) => onChange({ art, image_url: text || null })}
        onFocus={() => setIsEditingUrl(true)}
        onBlur={() => setIsEditingUrl(false)}
        error={errors.image_url}
      />
    </SideColumnLayout>
  );
};

const styles = StyleSheet.create({
  picture: {
    width: '100%',
    maxWidth: size.formWidth,
    aspectRatio: 4 / 3,
    borderRadius: radius.card,
  },
});
