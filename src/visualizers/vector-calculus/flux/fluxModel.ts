import { z } from 'zod';

import type { Expression } from '@/math/expression/expressionTree';
import { bindGraph } from '@/math/fields/graphEdge';
import type { Element, Patch } from '@/math/fields/parametrization';
import { createDisc, createRectangle, type PlaneRegion } from '@/math/fields/planeRegions';
import type { ScalarField } from '@/math/fields/scalarField';
import {
  createBall,
  createGraphPatch,
  createSolidUnderGraph,
  type Solid,
} from '@/math/fields/solids';
import type { VectorField } from '@/math/fields/vectorField';
import type { Integral } from '@/math/quadrature/integralResult';
import { clampValue } from '@/math/scalars';
import type { Vector3 } from '@/math/vector3';

import type { State } from '../../model/state';
import type { Problem } from '../../model/visualizer';
import type { SpaceBox, SpaceCoordinates } from '../../parts/spaceCamera';
import type { TintedMesh } from '../meshTints';

const rangeSchema = z
  .array(z.number())
  .length(2)
  .refine(([min, max]) => min < max, '“From” must be less than “To”');

export const fluxDataSchema = z.strictObject({
  field: z.array(z.string()).length(3),
  theorem: z.enum(['gauss', 'stokes']),
  /** The top of a cylinder or a box is the graph of `state.expr`. */
  shape: z.enum(['sphere', 'cap', 'cylinder', 'box']),
  xRange: rangeSchema,
  yRange: rangeSchema,
});

export type FluxData = z.infer<typeof fluxDataSchema>;

interface FaceIntegrals {
  name: string;
  flux: Integral;
  area: Integral;
}

export interface FluxIntegrals {
  faces: FaceIntegrals[];
  /** The other side of the theorem: ∭ div F dV for Gauss, and ∮ F·dr for Stokes. */
  counterpart: Integral;
  /** The volume of the solid for Gauss, and the length of the edge for Stokes. */
  counterpartSize: Integral;
}

export interface ArrowSite {
  point: Vector3;
  normal: Vector3;
  /** From −1 for the longest inward arrow to 1 for the longest outward arrow. */
  lengthShare: number;
}

export interface FluxSurface {
  /** The top comes first. Each is tinted by the normal component of the field. */
  meshes: TintedMesh[];
  arrowSites: ArrowSite[];
}

export interface PreparedFlux {
  /** The values from which the rest was computed. */
  values: Record<string, number>;
  surface: FluxSurface;
  /** The boundary of the surface for Stokes; empty for Gauss. */
  edge: SpaceCoordinates;
  field: VectorField;
  top: ScalarField;
  box: SpaceBox;
  integrals: FluxIntegrals;
}

export type FluxProblem = Problem<FluxData, PreparedFlux>;

/** The normal can be zero or infinite on the border of a patch, so samples stay this far inside. */
const BORDER_SHARE = 1e-5;

function isSpherical({ shape }: FluxData): boolean {
  'worklet';
  return shape === 'sphere' || shape === 'cap';
}

function createSphericalSolid({ values, data }: State<FluxData>): Solid {
  'worklet';
  const minZ = data.shape === 'cap' ? values.base : -Infinity;
  return createBall([values.x0, values.y0, values.z0], values.radius, minZ);
}

function createBaseRegion({ values, data }: State<FluxData>): PlaneRegion {
  'worklet';
  return data.shape === 'box'
    ? createRectangle(data.xRange, data.yRange)
    : createDisc([values.x0, values.y0, values.z0], values.radius);
}

export function createSolid(state: State<FluxData>, top: ScalarField): Solid {
  return isSpherical(state.data)
    ? createSphericalSolid(state)
    : createSolidUnderGraph(createBaseRegion(state), top, state.values, state.values.base);
}

/** Creates only the `top` face of `createSolid`, which cannot run on the UI thread. */
export function createTopFace(state: State<FluxData>, top: ScalarField): Patch {
  'worklet';
  return isSpherical(state.data)
    ? createSphericalSolid(state).top
    : createGraphPatch(createBaseRegion(state).interior, bindGraph(top, state.values));
}

/** Returns the field whose flux is measured: F for Gauss, and curl F for Stokes. */
export function getFluxIntegrand({ theorem }: FluxData, field: VectorField): Expression[] {
  'worklet';
  return theorem === 'gauss' ? field.components : field.curl;
}

/** Returns the `u` at a share of the distance across `patch`, just inside its border. */
export function getInnerU({ getEvenlySpacedU }: Patch, share: number): number {
  'worklet';
  const innerShare = clampValue(share, BORDER_SHARE, 1 - BORDER_SHARE);
  return getEvenlySpacedU ? getEvenlySpacedU(innerShare) : innerShare;
}

/** Lists the vertices of an evenly spaced mesh row by row. The counts are of cells. */
export function samplePatch(patch: Patch, rowCount: number, columnCount: number): Element[] {
  const elements: Element[] = [];
  for (let row = 0; row <= rowCount; row += 1) {
    const u = getInnerU(patch, row / rowCount);
    for (let column = 0; column <= columnCount; column += 1) {
      elements.push(patch.getElement(u, column / columnCount, 0));
    }
  }
  return elements;
}
