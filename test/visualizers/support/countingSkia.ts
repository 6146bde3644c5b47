/** Returns a canvas and a render kit whose Skia calls are counted instead of run. */
export function createCountingSkia(glyphWidths) {
  'worklet';
  let callCount = 0;

  function countCall() {
    callCount += 1;
  }

  function createCounter(methodNames) {
    return Object.fromEntries(methodNames.map((name) => [name, countCall]));
  }

  const path = createCounter(['dispose']);
  const paint = createCounter(['setColor', 'setAlphaf', 'setStrokeWidth']);

  function createPath() {
    countCall();
    return path;
  }

  return {
    canvas: createCounter([
      'save',
      'restore',
      'clipRect',
      'drawPath',
      'drawLine',
      'drawCircle',
      'drawRect',
      'drawRRect',
      'drawText',
    ]),
    kit: {
      skia: { Path: { MakeFromCmds: createPath } },
      font: createCounter(['setSize']),
      fillPaint: paint,
      solidPaint: paint,
      dashedPaint: paint,
      colors: {},
      glyphWidths,
      strokeScale: 1,
    },
    getCallCount: () => callCount,
  };
}
