import { catchInputError } from '@/math/InputError';
import type { VisualizerInfo } from '@/study/content/visualizerSchema';

import { loadLinkedProblem, loadProblem } from './loadProblem';
import { chooseFit, createScene, type Scene } from './scene';
import { clearStep } from './state';
import type { AnyProblem, AnyState, Visualizer } from './visualizer';

interface SceneSnapshot extends Scene {
  /** Why the last change was refused. */
  notice: string | null;
}

/** What a gesture changed on the UI thread. */
type DragUpdate = Pick<Scene, 'state' | 'zoomedBounds' | 'isDragging'>;

/** Copies `patch` to the UI thread; `animatesView` eases the view to its new bounds. */
type ScenePublisher = (patch: Partial<Scene>, animatesView: boolean) => void;

const DRAG_THROTTLE_MS = 80;

/**
 * The JS thread's copy of a visualizer's scene, which always holds a valid problem.
 * Edits flow from here to the UI thread; drags flow back, throttled.
 */
export class SceneStore {
  private snapshot: SceneSnapshot;
  private readonly listeners = new Set<() => void>();
  private publish: ScenePublisher | null = null;
  private pendingDrag: DragUpdate | null = null;

  constructor(
    readonly visualizer: Visualizer,
    readonly info: VisualizerInfo,
    stateJson?: string,
  ) {
    const { problem, notice } = loadLinkedProblem(visualizer, info, stateJson);
    this.snapshot = { ...createScene(visualizer.panels, problem), notice };
  }

  getSnapshot = (): SceneSnapshot => this.snapshot;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setPublisher(publish: ScenePublisher | null): void {
    this.publish = publish;
  }

  /** Loads a preset or a prompt; with no argument, the defaults. */
  loadOverride(override: unknown = {}): void {
    const { problem, notice } = loadLinkedProblem(
      this.visualizer,
      this.info,
      JSON.stringify(override),
    );
    this.commitPatch(createScene(this.visualizer.panels, problem), { notice });
  }

  /** Applies a typed edit and refits the view. Returns the error message if it is invalid. */
  applyEdit(getState: () => AnyState): string | null {
    const result = catchInputError(() => this.loadState(clearStep(getState())));
    if (!result.ok) {
      return result.message;
    }
    this.commitPatch(createScene(this.visualizer.panels, result.value));
    return null;
  }

  /** Like `applyEdit`, for a button or a choice: an error becomes the notice. */
  applyAction(getState: () => AnyState): void {
    const notice = this.applyEdit(getState);
    if (notice !== null) {
      this.commitPatch({}, { notice });
    }
  }

  /** Applies a tap, a step or the end of a drag, keeping the view while it still fits. */
  applyAdjustment(getState: () => AnyState): void {
    const { state, prepared, fits } = this.snapshot;
    const result = catchInputError(() => this.loadState(getState()));
    if (!result.ok) {
      this.commitPatch({ state, prepared }, { notice: result.message });
      return;
    }
    const idealFits = createScene(this.visualizer.panels, result.value).fits;
    const nextFits = idealFits.map((fit, index) => chooseFit(fits[index], fit));
    const animatesView = nextFits.some((fit, index) => fit !== fits[index]);
    this.commitPatch({ ...result.value, fits: nextFits }, { animatesView });
  }

  fitView(): void {
    this.commitPatch(createScene(this.visualizer.panels, this.snapshot), { animatesView: true });
  }

  receiveDrag = (update: DragUpdate): void => {
    if (update.isDragging) {
      if (this.pendingDrag === null) {
        setTimeout(() => this.flushDrag(), DRAG_THROTTLE_MS);
      }
      this.pendingDrag = update;
      return;
    }
    this.pendingDrag = null;
    this.snapshot = { ...this.snapshot, zoomedBounds: update.zoomedBounds, isDragging: false };
    this.applyAdjustment(() => update.state);
  };

  private flushDrag(): void {
    const update = this.pendingDrag;
    this.pendingDrag = null;
    const result = update && catchInputError(() => this.loadState(update.state));
    if (!result?.ok) {
      return;
    }
    // The UI thread's state is already newer than this one, so only `prepared` is sent.
    if (result.value.prepared !== this.snapshot.prepared) {
      this.publish?.({ prepared: result.value.prepared }, false);
    }
    this.updateSnapshot({ ...update, ...result.value });
  }

  private loadState(state: AnyState): AnyProblem {
    return loadProblem(this.visualizer, this.info, state, this.snapshot);
  }

  private commitPatch(
    patch: Partial<Scene>,
    options: { notice?: string | null; animatesView?: boolean } = {},
  ): void {
    this.publish?.(patch, options.animatesView ?? false);
    this.updateSnapshot({ ...patch, notice: options.notice ?? null });
  }

  private updateSnapshot(patch: Partial<SceneSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...patch };
    this.listeners.forEach((listener) => listener());
  }
}
