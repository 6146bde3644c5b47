import { memo, type ReactNode } from 'react';

interface DragMemoProps {
  isDragging: boolean;
  /** Changes whenever a drag changes what `children` show. */
  contentKey?: string;
  children: ReactNode;
}

function canSkipRender(previous: DragMemoProps, next: DragMemoProps): boolean {
  return next.isDragging && previous.contentKey === next.contentKey;
}

/** Skips needless renders during a drag. Callbacks in `children` are renewed when it ends. */
export const DragMemo = memo(function DragMemo({ children }: DragMemoProps): ReactNode {
  return children;
}, canSkipRender);
