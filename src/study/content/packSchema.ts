import { z } from 'zod';

import { questionSchema } from './questionSchema';
import { visualizerInfoSchema } from './visualizerSchema';

const subjectSchema = z.strictObject({
  id: z.string().min(1),
  title: z.string().min(1),
  order: z.int().positive(),
});

export const topicSchema = z.strictObject({
  id: z.string().min(1),
  subjectId: z.string().min(1),
  title: z.string().min(1),
  order: z.int().positive(),
  /** One plain-text line for the topic list. */
  summary: z.string().min(1).max(80),
  /** Markup, one block per entry. */
  notes: z.array(z.string().min(1)),
  questions: z.array(questionSchema),
});

export const paperSchema = z.strictObject({
  id: z.string().min(1),
  year: z.int(),
  branch: z.enum(['CS', 'DA', 'XE', 'MA', 'EC', 'EE', 'ME', 'CE']),
  set: z.int().positive().nullable(),
  /** "section" means that question numbers count within the subject section. */
  numbering: z.enum(['paper', 'section']),
  /** "selection" means that only some of the paper's mathematics topics are included. */
  scope: z.enum(['all-maths', 'selection']),
  /** "pattern" means that marks are inferred from the question's position in the paper. */
  marksFrom: z.enum(['source', 'pattern']),
  /** GitHub repositories that hold the transcriptions. */
  sources: z.array(z.string()).min(1),
  omitted: z.array(z.strictObject({ number: z.int().positive(), reason: z.string().min(1) })),
  questions: z.array(questionSchema),
});

export const contentPackSchema = z.strictObject({
  version: z.string().regex(/^\d+\.\d+\.\d+$/),
  subjects: z.array(subjectSchema),
  topics: z.array(topicSchema),
  visualizers: z.array(visualizerInfoSchema),
  papers: z.array(paperSchema),
});

export type Subject = z.infer<typeof subjectSchema>;
export type Topic = z.infer<typeof topicSchema>;
export type Paper = z.infer<typeof paperSchema>;
export type ContentPack = z.infer<typeof contentPackSchema>;
