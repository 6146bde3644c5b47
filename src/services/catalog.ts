import { rawPack } from '@content/pack';

import { createCatalog, type Catalog } from '@/study/content/createCatalog';
import type { ContentPack } from '@/study/content/packSchema';

// The pack is read-only and validated by its tests, so launch does not parse it again.
export const catalog: Catalog = createCatalog(rawPack as ContentPack);
