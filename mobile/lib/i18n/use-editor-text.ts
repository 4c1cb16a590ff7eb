import type { TFunction } from 'i18next';
import { addNamespace } from './add-namespace';
import { editorMessages } from './messages/editor';

export type EditorText = TFunction<'editor'>;

export const useEditorText = addNamespace('editor', editorMessages);
