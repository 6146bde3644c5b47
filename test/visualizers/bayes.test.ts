import { dragHandle } from './support/canvasInput';
import { openVisualizer, PHONE_CANVAS } from './support/openVisualizer';

function openBayes(data) {
  return openVisualizer('bayes', { data });
}

const RARE_DISEASE = { priors: [0.01], likelihoods: [0.95, 0.05] };
const MONTY_HALL = { priors: [1 / 3, 1 / 3], likelihoods: [0.5, 1, 0] };

test('the posterior matches a count of positives among 10,000 people', () => {
  expect(openBayes(RARE_DISEASE).values['P(H₁ | E)']).toBeCloseTo(95 / (95 + 495), 14);
});

test('absent evidence conditions on the complement', () => {
  const { values } = openBayes({ ...RARE_DISEASE, evidence: 'absent' });
  expect(values['P(H₁ | not E)']).toBeCloseTo(5 / (5 + 9405), 14);
});

test('typed thirds give an exact posterior', () => {
  expect(openBayes(MONTY_HALL).values['Posterior of H₂']).toBe('2/3');
});

test('evidence of probability 0 has no posterior', () => {
  const { values, readout } = openBayes({ likelihoods: [0, 0] });
  expect(values['P(H₁ | E)']).toBeNaN();
  expect(readout.message.title).toBe('Impossible evidence');
});

test('equal likelihoods are reported as independence', () => {
  expect(openBayes({ likelihoods: [0.6, 0.6] }).readout.message.title).toBe('Independent');
});

test('priors that add up to more than 1 are refused', () => {
  expect(() => openBayes({ ...MONTY_HALL, priors: [0.7, 0.4] })).toThrow('more than 1');
});

test('a dragged boundary stops at the next boundary', () => {
  const opened = openBayes({ ...MONTY_HALL, priors: [0.1, 0.7] });
  const dragged = dragHandle(opened, 'prior-0', { x: PHONE_CANVAS.width, y: 0 });
  expect(dragged.scene.state.data.priors).toEqual([0.8, 0]);
});

test('shading a whole column for absent evidence sets P(E | H) to 0', () => {
  const dragged = dragHandle(openBayes({ evidence: 'absent' }), 'likelihood-0', { x: 0, y: 0 });
  expect(dragged.scene.state.data.likelihoods[0]).toBe(0);
});
