import { z } from 'zod';

import type { Palette } from '@/theme/tokens';

/** The one message that the app sends to the page. */
export interface PageContent {
  html: string;
  selectedKeys: string[];
  palette: Palette;
  fontScale: number;
}

const pageEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('height'), height: z.number().positive() }),
  z.object({ type: z.literal('choice'), key: z.string() }),
]);

export type PageEvent = z.infer<typeof pageEventSchema>;

export function parsePageEvent(json: string): PageEvent {
  return pageEventSchema.parse(JSON.parse(json));
}
