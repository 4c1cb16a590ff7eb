import { ART_COLOURS, type ArtColour } from '@calebasse/core';
import type { ReactElement } from 'react';
import { useFormText } from '@/lib/i18n/use-form-text';
import { Columns } from './Columns';
import { SelectField } from './SelectField';

export interface ArtElement<Kind> {
  kind: Kind;
  colour?: ArtColour;
}

interface ArtElementFieldProps<Kind> {
  label: string;
  kinds: readonly Kind[];
  getLabel: (kind: Kind) => string;
  value: ArtElement<Kind> | undefined;
  onChange: (value: ArtElement<Kind> | undefined) => void;
}

/** An optional part of a dish's drawing, with its colour. */
export const ArtElementField = <Kind extends string>({
  label,
  kinds,
  getLabel,
  value,
  onChange,
}: ArtElementFieldProps<Kind>): ReactElement => {
  const t = useFormText();
  return (
    <Columns isCompact>
      <SelectField
        label={label}
        options={kinds}
        getLabel={getLabel}
        value={value?.kind}
        onChange={(kind) => onChange({ ...value, kind })}
        emptyOption={{ label: t('picture.none'), onSelect: () => onChange(undefined) }}
      />
      {value && (
        <SelectField
          label={t('picture.colour')}
          fullLabel={`${label} · ${t('picture.colour')}`}
          options={ART_COLOURS}
          getLabel={(colour) => t(`art.colours.${colour}`)}
          value={value.colour}
          onChange={(colour) => onChange({ ...value, colour })}
          emptyOption={{
            label: t('picture.defaultColour'),
            onSelect: () => onChange({ kind: value.kind }),
          }}
        />
      )}
    </Columns>
  );
};
