import { rawPack } from '@content/pack';

import type { ContentPack } from '@/study/content/packSchema';

/** Enlarges the pack for benchmarks. It must run before the app builds its catalog. */
export function multiplyQuestions(copyCount: number): void {
  const { topics, papers } = rawPack as ContentPack;
  for (const { questions } of [...topics, ...papers]) {
    const originals = [...questions];
    for (let copy = 1; copy < copyCount; copy += 1) {
      questions.push(
        ...originals.map((question) => ({ ...question, id: `${question.id}-${copy}` })),
      );
    }
  }
}
