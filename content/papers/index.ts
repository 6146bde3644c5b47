import gate2017Ma from './gate-2017-ma.json';
import gate2018Ma from './gate-2018-ma.json';
import gate2019Ma from './gate-2019-ma.json';
import gate2019Xe from './gate-2019-xe.json';
import gate2020Xe from './gate-2020-xe.json';
import gate2021Ma from './gate-2021-ma.json';
import gate2021Xe from './gate-2021-xe.json';
import gate2022Cs from './gate-2022-cs.json';
import gate2022Ma from './gate-2022-ma.json';
import gate2022Xe from './gate-2022-xe.json';
import gate2023Cs from './gate-2023-cs.json';
import gate2023Ee from './gate-2023-ee.json';
import gate2023Ma from './gate-2023-ma.json';
import gate2023Xe from './gate-2023-xe.json';
import gate2024Ce1 from './gate-2024-ce1.json';
import gate2024Cs1 from './gate-2024-cs1.json';
import gate2024Cs2 from './gate-2024-cs2.json';
import gate2024Da from './gate-2024-da.json';
import gate2024Ec from './gate-2024-ec.json';
import gate2024Ee from './gate-2024-ee.json';
import gate2024Ma from './gate-2024-ma.json';
import gate2024Me from './gate-2024-me.json';
import gate2024Xe from './gate-2024-xe.json';
import gate2025Ce1 from './gate-2025-ce1.json';
import gate2025Ce2 from './gate-2025-ce2.json';
import gate2025Cs1 from './gate-2025-cs1.json';
import gate2025Cs2 from './gate-2025-cs2.json';
import gate2025Da from './gate-2025-da.json';
import gate2025Ec from './gate-2025-ec.json';
import gate2025Me from './gate-2025-me.json';
import gate2025Xe from './gate-2025-xe.json';
import gate2026Cs1 from './gate-2026-cs1.json';
import gate2026Cs2 from './gate-2026-cs2.json';

export const papers: unknown[] = [
  gate2017Ma,
  gate2018Ma,
  gate2019Ma,
  gate2019Xe,
  gate2020Xe,
  gate2021Ma,
  gate2021Xe,
  gate2022Cs,
  gate2022Ma,
  gate2022Xe,
  gate2023Cs,
  gate2023Ee,
  gate2023Ma,
  gate2023Xe,
  gate2024Ce1,
  gate2024Cs1,
  gate2024Cs2,
  gate2024Da,
  gate2024Ec,
  gate2024Ee,
  gate2024Ma,
  gate2024Me,
  gate2024Xe,
  gate2025Ce1,
  gate2025Ce2,
  gate2025Cs1,
  gate2025Cs2,
  gate2025Da,
  gate2025Ec,
  gate2025Me,
  gate2025Xe,
  gate2026Cs1,
  gate2026Cs2,
];
