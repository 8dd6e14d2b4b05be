import type { Runtime } from '../../createRuntime';
import type { Dialogue, Item } from '../../domain/content';
import { buildQuestion, isAskable, type Question } from '../../domain/questions';
import { shuffleArray } from '../../domain/random';
import { selectDialogue, selectSessionItems } from '../../domain/selection';
import type { StudySource } from '../../domain/studySource';
import { getSourceCategoryId, listSourceItems } from '../../store/selectors';

export interface TrainingPlan {
  startedAt: number;
  categoryId: string | null;
  cards: Item[];
  dialogue: Dialogue;
  questions: Question[];
}

export function planTraining(
  source: StudySource,
  { catalog, progress, services }: Runtime,
): TrainingPlan {
  const data = progress.state.getState();
  const listedItems = listSourceItems(source, data, catalog);
  // A session can empty its own list, and Again then continues with a review.
  const sourceItems =
    listedItems.length > 0 ? listedItems : listSourceItems({ type: 'review' }, data, catalog);
  const cards = selectSessionItems(sourceItems, catalog.items, data.itemProgress, isAskable);
  return {
    startedAt: services.clock.getEpochMs(),
    categoryId: getSourceCategoryId(source, data, catalog),
    cards,
    dialogue: selectDialogue(cards, catalog.dialogues, data.study.dialogueCursors),
    questions: shuffleArray(cards, services.random).map((card) =>
      buildQuestion(card, catalog.items, services.random),
    ),
  };
}
