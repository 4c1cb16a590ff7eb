import type { CallableInput } from '@calebasse/core';
import { useAccount } from '../hooks/use-account';
import { type OnlineMutation, useOnlineMutation } from '../hooks/use-online-mutation';
import { useI18n } from '../i18n/use-i18n';
import { saveTextFile } from '../platform/save-file';

const EXPORT_TIMEOUT_MS = 300_000;

const FILES = {
  csv: { name: 'recipes.csv', mimeType: 'text/csv' },
  csv_template: { name: 'template.csv', mimeType: 'text/csv' },
  json_ld: { name: 'recipes.json', mimeType: 'application/json' },
};

type ExportRequest = Omit<CallableInput<'exportRecipes'>, 'locale'>;

export const useExport = (): OnlineMutation<ExportRequest> => {
  const { api } = useAccount();
  const { locale } = useI18n();
  return useOnlineMutation({
    mutationFn: async (request: ExportRequest) => {
      const { content } = await api.call(
        'exportRecipes',
        { ...request, locale },
        EXPORT_TIMEOUT_MS,
      );
      await saveTextFile({ ...FILES[request.format], content });
    },
  });
};
