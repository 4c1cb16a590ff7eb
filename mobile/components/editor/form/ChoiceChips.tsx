import { type ReactElement, useState } from 'react';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import { ChipGroup } from '../../recipe-form/ClassificationFields';
import { RemovableChip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';

export interface ChoiceSheetProps {
  title: string;
  onSelect: (value: string) => void;
  onClose: () => void;
}

export interface ChoiceFieldProps {
  label: string;
  values: string[];
  onChange: (values: string[]) => void;
  maxCount?: number;
  error?: string;
}

interface ChoiceChipsProps extends ChoiceFieldProps {
  getLabel: (value: string) => string;
  renderSheet: (props: ChoiceSheetProps) => ReactElement;
}

/** Shows only what was chosen. The other choices are in the sheet that its button opens. */
export const ChoiceChips = ({
  label,
  values,
  onChange,
  maxCount = Number.POSITIVE_INFINITY,
  error,
  getLabel,
  renderSheet,
}: ChoiceChipsProps): ReactElement => {
  const t = useEditorText();
  const [isOpen, setIsOpen] = useState(false);

  const handleSelect = (value: string): void => {
    onChange([...values, value]);
    setIsOpen(false);
  };

  return (
    <ChipGroup label={label} error={error}>
      {values.map((value) => (
        <RemovableChip
          key={value}
          label={getLabel(value)}
          onRemove={() => onChange(values.filter((other) => other !== value))}
        />
      ))}
      {values.length < maxCount && (
        <IconButton
          tone="quiet"
          icon="add"
          label={t('choice.add', { label })}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen &&
        renderSheet({ title: label, onSelect: handleSelect, onClose: () => setIsOpen(false) })}
    </ChipGroup>
  );
};
