import { lazy, type ReactElement, Suspense } from 'react';
import { LoadingScreen } from '@/components/shell/LoadingScreen';

// A chunk of its own on the web, which cooks never download.
const EditorConsole = lazy(() => import('@/components/editor/EditorConsole'));

export default function EditorRoute(): ReactElement {
  return (
    <Suspense fallback={<LoadingScreen />}>
      <EditorConsole />
    </Suspense>
  );
}
