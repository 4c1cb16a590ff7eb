import type { CallableInput } from '@calebasse/core';
import { ImportError, type ImportReport, MAX_IMPORT_BYTES } from '@calebasse/core/editor';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useAccount } from '../hooks/use-account';
import { type OnlineMutation, useOnlineMutation } from '../hooks/use-online-mutation';
import { getErrorMessage } from '../i18n/error-message';
import type { EditorText } from '../i18n/use-editor-text';
import type { PickedFile } from '../platform/pick-file';
import { useRefreshPages } from './use-editor-queries';

/** The function's own limit. */
const IMPORT_TIMEOUT_MS = 540_000;

export type ImportInput = { file: PickedFile } | { url: string } | { from_source: true };
type ImportRequest = CallableInput<'importRecipes'>;
type ImportFailure = Pick<ImportError, 'reason' | 'value'>;

export interface RecipeImport {
  /** A dry run, whose report the editor reviews. */
  preview: OnlineMutation<ImportInput>;
  /** Imports what was last previewed. */
  commit: OnlineMutation;
  report: ImportReport | null;
  /** The rows of the report that will not be imported. */
  skippedRows: number[];
  toggleRow: (row: number) => void;
}

const createRequest = async (input: ImportInput): Promise<ImportRequest> => {
  if (!('file' in input)) return input;
  const { name, byteCount, readText } = input.file;
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new ImportError(
      'too_large',
      `${name} has ${byteCount} bytes; the limit is ${MAX_IMPORT_BYTES}`,
    );
  }
  return { content: await readText(), file_name: name };
};

export const useImport = (): RecipeImport => {
  const { api } = useAccount();
  const [result, setResult] = useState<{ request: ImportRequest; report: ImportReport } | null>(
    null,
  );
  const [skippedRows, setSkippedRows] = useState<number[]>([]);

  const sendRequest = async (request: ImportRequest, isDryRun: boolean): Promise<void> => {
    const input = { ...request, dry_run: isDryRun };
    setResult({ request, report: await api.call('importRecipes', input, IMPORT_TIMEOUT_MS) });
  };

  const commit = useOnlineMutation({
    onSettled: useRefreshPages(),
    mutationFn: async () => {
      if (result) await sendRequest({ ...result.request, skipped_rows: skippedRows }, false);
    },
  });
  const preview = useOnlineMutation({
    // One at a time, so that the report on screen is that of the last input.
    scope: { id: 'import-preview' },
    onMutate: () => {
      setResult(null);
      setSkippedRows([]);
      commit.reset();
    },
    mutationFn: async (input: ImportInput) => sendRequest(await createRequest(input), true),
  });
  return {
    preview,
    commit,
    report: result?.report ?? null,
    skippedRows,
    toggleRow: (row) => setSkippedRows(xor(skippedRows, [row])),
  };
};

/** The server sends an `ImportError`'s fields as the callable error's `details`. */
export const getImportErrorMessage = (
  error: Error & { details?: ImportFailure },
  t: EditorText,
): string => {
  const failure = error instanceof ImportError ? error : error.details;
  return failure?.reason
    ? t(`import.errors.${failure.reason}`, { value: failure.value })
    : getErrorMessage(error);
};
