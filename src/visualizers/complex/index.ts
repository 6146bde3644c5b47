import type { Visualizer } from '../model/visualizer';
import { cauchyRiemann } from './cauchy-riemann/cauchyRiemann';
import { conformalMap } from './conformal-map/conformalMap';
import { residues } from './residues/residues';

export const complexVisualizers: Visualizer[] = [cauchyRiemann, residues, conformalMap];
