import type { View } from 'react-native';

import type { SceneStore } from '@/visualizers/model/SceneStore';
import type { AnyState } from '@/visualizers/model/visualizer';

import type { LiveScene } from '../useLiveScene';

/** What every control needs in order to read and edit a visualizer. */
export interface ControlContext {
  state: AnyState;
  store: SceneStore;
  live: LiveScene;
  isDragging: boolean;
  usesDegrees: boolean;
  /** The label of the field that the keypad is editing. */
  editedLabel: string | null;
  startEditing: (label: string) => void;
  revealView: (view: View | null) => void;
}
