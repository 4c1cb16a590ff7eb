import type { RecipeStatus } from '@calebasse/core';
import type { ReactElement } from 'react';
import { useEditorText } from '@/lib/i18n/use-editor-text';
import type { ColorName } from '@/lib/theme';
import { Tag } from '../ui/Tag';

const STATUS_COLORS: Record<RecipeStatus, ColorName> = {
  draft: 'primary',
  verified: 'leaf',
  retired: 'muted',
};

export const StatusTag = ({ status }: { status: RecipeStatus }): ReactElement => {
  const t = useEditorText();
  return <Tag variant="label" color={STATUS_COLORS[status]} label={t(`statuses.${status}`)} />;
};
