import { interpolateValue } from '@/math/scalars';

import type { Handle, Mark } from './marks';
import { createView, type Bounds, type Frame, type Size, type View, type ViewFit } from './view';
import type { AnyPanel, AnyProblem } from './visualizer';

/** Everything that decides the picture. The arrays have one entry per panel. */
export interface Scene extends AnyProblem {
  fits: (ViewFit | null)[];
  /** Set by a pan or a zoom; it takes precedence over the fit. */
  zoomedBounds: (Bounds | null)[];
  isDragging: boolean;
  activeHandleId: string | null;
}

export interface PanelPicture {
  view: View;
  marks: Mark[];
  handles: Handle[];
}

/** Fits are padded, so a new fit may overhang by this share before anything is cut off. */
const FIT_OVERHANG = 0.15;
const MIN_FIT_SHARE = 0.25;
const FULL_FRAME: Frame = { left: 0, top: 0, width: 1, height: 1 };

export function createScene(panels: AnyPanel[], problem: AnyProblem): Scene {
  return {
    state: problem.state,
    prepared: problem.prepared,
    fits: panels.map((panel) => panel.fitView?.(problem) ?? null),
    zoomedBounds: panels.map(() => null),
    isDragging: false,
    activeHandleId: null,
  };
}

/** Keeps `current` while it still shows `next` well, so that the view does not jump needlessly. */
export function chooseFit(current: ViewFit | null, next: ViewFit | null): ViewFit | null {
  if (!current || !next) {
    return next;
  }
  const xSpan = current.xMax - current.xMin;
  const ySpan = current.yMax - current.yMin;
  const xOverhang = Math.max(current.xMin - next.xMin, next.xMax - current.xMax) / xSpan;
  const yOverhang = Math.max(current.yMin - next.yMin, next.yMax - current.yMax) / ySpan;
  const share = Math.min((next.xMax - next.xMin) / xSpan, (next.yMax - next.yMin) / ySpan);
  return Math.max(xOverhang, yOverhang) <= FIT_OVERHANG && share >= MIN_FIT_SHARE ? current : next;
}

/** Keeps only the worklets of `panel`, so that it can be copied to the UI thread. */
export function selectWorklets(panel: AnyPanel): AnyPanel {
  const { frame, getFrame, refitsLive, fitView, buildMarks, listHandles, moveHandle } = panel;
  return {
    frame,
    getFrame,
    refitsLive,
    fitView: refitsLive ? fitView : undefined,
    buildMarks,
    listHandles,
    moveHandle,
  };
}

function getPanelFrame(panel: AnyPanel, problem: AnyProblem, size: Size): Frame {
  'worklet';
  const { left, top, width, height } = panel.getFrame?.(problem) ?? panel.frame ?? FULL_FRAME;
  return {
    left: left * size.width,
    top: top * size.height,
    width: width * size.width,
    height: height * size.height,
  };
}

export function listViews(panels: AnyPanel[], scene: Scene, size: Size): View[] {
  'worklet';
  return panels.map((panel, index) => {
    // Refitting under a dragged handle would move the point that the finger maps to.
    const holdsView = scene.activeHandleId !== null && panel.moveHandle !== undefined;
    const fit = panel.refitsLive && !holdsView ? panel.fitView?.(scene) : scene.fits[index];
    return createView(
      scene.zoomedBounds[index] ?? fit ?? null,
      getPanelFrame(panel, scene, size),
      scene.isDragging,
    );
  });
}

export function interpolateView(start: View, end: View, fraction: number): View {
  'worklet';
  if (start.isDiagram || end.isDiagram) {
    return end;
  }
  const bounds = {
    xMin: interpolateValue(start.xMin, end.xMin, fraction),
    xMax: interpolateValue(start.xMax, end.xMax, fraction),
    yMin: interpolateValue(start.yMin, end.yMin, fraction),
    yMax: interpolateValue(start.yMax, end.yMax, fraction),
  };
  return createView(bounds, end, true);
}

export function buildPictures(
  panels: AnyPanel[],
  problem: AnyProblem,
  views: View[],
): PanelPicture[] {
  'worklet';
  return panels.map((panel, index) => ({
    view: views[index],
    marks: panel.buildMarks(problem, views[index]),
    handles: panel.listHandles?.(problem, views[index]) ?? [],
  }));
}
