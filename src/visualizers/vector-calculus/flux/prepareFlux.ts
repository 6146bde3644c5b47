import { parseExpression } from '@/math/expression/parseExpression';
import { ONE } from '@/math/expression/simplifyingBuilders';
import { integrateAlongCurves, measureLength } from '@/math/fields/curveIntegral';
import type { Patch } from '@/math/fields/parametrization';
import { integrateOverPatches, measureArea } from '@/math/fields/patchIntegral';
import { samplePath } from '@/math/fields/planePaths';
import { createScalarField } from '@/math/fields/scalarField';
import type { Solid } from '@/math/fields/solids';
import { restrictToField, type VectorField } from '@/math/fields/vectorField';
import type { Vector3 } from '@/math/vector3';

import type { State } from '../../model/state';
import type { SpaceBox } from '../../parts/spaceCamera';
import { parseField, PLANE_VARIABLES, SPACE_VARIABLES } from '../fieldInput';
import { createFluxSurface } from './fluxMesh';
import {
  createSolid,
  samplePatch,
  type FluxData,
  type FluxIntegrals,
  type PreparedFlux,
} from './fluxModel';

/** In the order of a rectangle's boundary. */
const BOX_SIDE_NAMES = ['Low y', 'High x', 'High y', 'Low x'];
const FIT_CELL_COUNT = 8;
const EDGE_SEGMENT_COUNT = 48;
const MAX_FITTED_COORDINATE = 1e9;
/** The origin is kept in view unless that would make the view this many times larger. */
const MAX_ORIGIN_GROWTH = 2.5;
/** A cylinder or a box that is taller than this, per unit of width, is drawn compressed. */
const MAX_TRUE_ASPECT = 1.6;
const MIN_SIDE = 1e-6;

function listFaces({ theorem }: FluxData, solid: Solid): { name: string; patch: Patch }[] {
  const top = { name: solid.base.length === 0 ? 'Sphere' : 'Top', patch: solid.top };
  const sides = solid.sides.map((patch, index) => ({
    name: solid.sides.length === 1 ? 'Side' : BOX_SIDE_NAMES[index],
    patch,
  }));
  const base = solid.base.map((patch) => ({ name: 'Base', patch }));
  return theorem === 'gauss' ? [top, ...sides, ...base] : [top];
}

function computeIntegrals(
  { values, data }: State<FluxData>,
  field: VectorField,
  solid: Solid,
): FluxIntegrals {
  const [curlX, curlY, curlZ] = field.curl;
  const integrand =
    data.theorem === 'gauss' ? field.components : [curlX, curlY, restrictToField(curlZ, field)];
  const faces = listFaces(data, solid).map(({ name, patch }) => ({
    name,
    flux: integrateOverPatches(integrand, values, [patch]),
    area: measureArea(patch),
  }));
  if (data.theorem === 'stokes') {
    return {
      faces,
      counterpart: integrateAlongCurves(field.components, values, solid.edge),
      counterpartSize: measureLength(solid.edge),
    };
  }
  const divergence = restrictToField(field.divergence, field);
  return {
    faces,
    counterpart: integrateOverPatches([divergence], values, [solid.interior]),
    counterpartSize: integrateOverPatches([ONE], {}, [solid.interior]),
  };
}

function getBoundingBox(points: Vector3[]): SpaceBox {
  const columns = [0, 1, 2].map((axis) => points.map((point) => point[axis]));
  return {
    min: columns.map((column) => Math.min(...column)) as Vector3,
    max: columns.map((column) => Math.max(...column) + MIN_SIDE) as Vector3,
  };
}

function listSides({ min, max }: SpaceBox): number[] {
  return max.map((upperBound, axis) => upperBound - min[axis]);
}

function fitPatches(patches: Patch[], canStretch: boolean): SpaceBox {
  const points = patches
    .flatMap((patch) => samplePatch(patch, FIT_CELL_COUNT, FIT_CELL_COUNT))
    .map(({ point }) => point)
    .filter((point) => point.every((coordinate) => Math.abs(coordinate) < MAX_FITTED_COORDINATE));
  if (points.length === 0) {
    return { min: [-1, -1, 0], max: [1, 1, 1] };
  }
  const tightBox = getBoundingBox(points);
  const originBox = getBoundingBox([...points, [0, 0, 0]]);
  const growth = Math.max(...listSides(originBox)) / Math.max(...listSides(tightBox));
  const box = growth <= MAX_ORIGIN_GROWTH ? originBox : tightBox;
  const [xSide, ySide, zSide] = listSides(box);
  const isTall = canStretch && zSide > MAX_TRUE_ASPECT * Math.max(xSide, ySide);
  return { ...box, equalScale: !isTall };
}

/** Integrates here, not in the readout, so that turning the view or moving the probe is free. */
export function prepareFlux(state: State<FluxData>): PreparedFlux {
  const field = parseField(state.data, SPACE_VARIABLES);
  const top = createScalarField(parseExpression(state.expr, PLANE_VARIABLES));
  const solid = createSolid(state, top);
  const isGauss = state.data.theorem === 'gauss';
  // The base always faces away from the viewer, so it is not drawn.
  const drawnPatches = isGauss ? [solid.top, ...solid.sides] : [solid.top];
  return {
    values: state.values,
    surface: createFluxSurface(state, field, solid, drawnPatches),
    edge: isGauss ? [] : samplePath(solid.edge, EDGE_SEGMENT_COUNT).flatMap(({ point }) => point),
    field,
    top,
    box: fitPatches(drawnPatches, solid.sides.length > 0),
    integrals: computeIntegrals(state, field, solid),
  };
}
