import type { ReactNode } from 'react';
import { Pressable, type AccessibilityActionInfo } from 'react-native';

import { formatPoint } from '@/math/formatNumber';
import { TOUCH_TARGET } from '@/theme/tokens';
import type { Point } from '@/visualizers/model/marks';
import { listHandleTargets, type PointerTarget } from '@/visualizers/model/pointer';
import type { Scene } from '@/visualizers/model/scene';
import type { Size } from '@/visualizers/model/view';
import type { AnyPanel } from '@/visualizers/model/visualizer';

import { ARROW_DIRECTIONS, createArrowKeyProps } from '../arrowKeys';

const MOVE_ACTIONS: AccessibilityActionInfo[] = [
  { name: 'ArrowLeft', label: 'Move left' },
  { name: 'ArrowRight', label: 'Move right' },
  { name: 'ArrowUp', label: 'Move up' },
  { name: 'ArrowDown', label: 'Move down' },
];

interface HandleTargetsProps {
  panels: AnyPanel[];
  scene: Scene;
  size: Size;
  onTap: (target: PointerTarget) => void;
  onNudge: (target: PointerTarget, direction: Point) => void;
}

/** Invisible elements under the canvas that give each handle to screen readers and keyboards. */
export function HandleTargets({
  panels,
  scene,
  size,
  onTap,
  onNudge,
}: HandleTargetsProps): ReactNode {
  return listHandleTargets(panels, scene, size).map((target) => {
    const { handle, pixel, view } = target;
    const position = view.isDiagram ? '' : ` at ${formatPoint(handle.x, handle.y)}`;
    const radius = handle.hitRadius ?? TOUCH_TARGET / 2;

    function nudge(direction: Point | undefined): void {
      if (direction && !handle.isTapOnly) {
        onNudge(target, direction);
      }
    }

    return (
      <Pressable
        key={`${target.panelIndex}/${handle.id}`}
        testID={`${handle.isTapOnly ? 'tap' : 'drag'}-handle-${handle.id}`}
        role="button"
        aria-label={handle.isTapOnly ? handle.label : `${handle.label}, movable${position}`}
        accessibilityActions={handle.isTapOnly ? [] : MOVE_ACTIONS}
        onAccessibilityAction={(event) => nudge(ARROW_DIRECTIONS[event.nativeEvent.actionName])}
        onPress={() => onTap(target)}
        {...createArrowKeyProps(nudge)}
        style={{
          position: 'absolute',
          left: pixel.x - radius,
          top: pixel.y - radius,
          width: 2 * radius,
          height: 2 * radius,
          borderRadius: radius,
        }}
      />
    );
  });
}
