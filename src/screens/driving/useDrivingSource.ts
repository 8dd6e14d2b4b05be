import { useEffect, useState } from 'react';

import type { Runtime } from '../../createRuntime';
import type { StudySource } from '../../domain/studySource';
import { useRuntime } from '../../hooks/useRuntime';
import { getDrivingCategoryId } from '../../store/selectors';

interface DrivingSourceSelection {
  source: StudySource;
  setCategoryId(categoryId: string): void;
}

function getNextLessonSource({ progress, catalog }: Runtime): StudySource {
  return { type: 'category', categoryId: getDrivingCategoryId(progress.state.getState(), catalog) };
}

/** Without `initialSource`, the source is the category of the next lesson. */
export function useDrivingSource(initialSource?: StudySource): DrivingSourceSelection {
  const runtime = useRuntime();
  const [source, setSource] = useState(() => initialSource ?? getNextLessonSource(runtime));
  const isCategory = source.type === 'category';

  // The setup screen stays mounted during a drive, which can continue into another category.
  useEffect(
    () =>
      runtime.drivingRunner.state.subscribe((state) => {
        if (isCategory && state.status === 'ended' && state.result.completedLessonCount > 0) {
          setSource(getNextLessonSource(runtime));
        }
      }),
    [isCategory, runtime],
  );

  return { source, setCategoryId: (categoryId) => setSource({ type: 'category', categoryId }) };
}
