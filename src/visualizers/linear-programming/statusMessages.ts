import type { ProgramStatus } from '@/math/optimize/linearProgram';

import type { ReadoutMessage } from '../model/readout';

export const STATUS_MESSAGES: Record<ProgramStatus, ReadoutMessage | undefined> = {
  unique: undefined,
  many: { tone: 'info', title: 'Many optima', detail: 'A whole edge ties with this point.' },
  unbounded: { tone: 'warning', title: 'Unbounded', detail: 'z improves without limit.' },
  infeasible: { tone: 'warning', title: 'Infeasible', detail: 'No point meets every constraint.' },
};
