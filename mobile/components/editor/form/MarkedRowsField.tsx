import type { ReactElement } from 'react';
import { ChoiceChips } from './ChoiceChips';
import { ChoiceSheet } from './ChoiceSheet';

interface MarkedRowsFieldProps<Row> {
  label: string;
  rows: Row[];
  marker: keyof Row & ('optional' | 'for_starch');
  describeRow: (row: Row, index: number) => { label: string; detail?: string };
  onChange: (rows: Row[]) => void;
}

/** Chooses which of a recipe's lines or steps carry `marker`. */
export const MarkedRowsField = <Row extends object>({
  label,
  rows,
  marker,
  describeRow,
  onChange,
}: MarkedRowsFieldProps<Row>): ReactElement => {
  const choices = rows.map((row, index) => ({ value: String(index), ...describeRow(row, index) }));
  const isMarked = ({ value }: { value: string }): boolean =>
    Boolean(rows[Number(value)]?.[marker]);

  // An unmarked row has no such key, so that marking and unmarking it is not a change.
  const handleChange = (values: string[]): void =>
    onChange(
      rows.map(
        ({ [marker]: _previous, ...row }, index) =>
          (values.includes(String(index)) ? { ...row, [marker]: true } : row) as Row,
      ),
    );

  return (
    <ChoiceChips
      label={label}
      values={choices.filter(isMarked).map(({ value }) => value)}
      onChange={handleChange}
      maxCount={rows.length}
      getLabel={(value) => choices[Number(value)]?.label ?? ''}
      renderSheet={(sheetProps) => (
        <ChoiceSheet {...sheetProps} choices={choices.filter((choice) => !isMarked(choice))} />
      )}
    />
  );
};
