function serializePrimitive(value) {
  if (Object.is(value, -0)) {
    return '-0';
  }
  return typeof value === 'string' ? JSON.stringify(value) : String(value);
}

function isPlainObject(value) {
  const prototype = Object.getPrototypeOf(value);
  return prototype === null || Object.getPrototypeOf(prototype) === null;
}

/**
 * Returns source code that rebuilds `root` as the worklets runtime does on a phone's UI thread:
 * each worklet from its compiled code and a copy of its closure. Throws for a value that cannot
 * cross threads. `onWorklet` receives each worklet that is reached.
 */
export function serializeForUiThread(root, onWorklet = () => {}) {
  const declarations = [];
  const workletNames = new Map();

  function serializeWorklet(worklet, path) {
    if (!worklet.__workletHash) {
      throw new Error(`${path} is a function without the 'worklet' directive`);
    }
    if (!workletNames.has(worklet)) {
      onWorklet(worklet);
      const undefinedCapture = Object.keys(worklet.__closure).find(
        (key) => worklet.__closure[key] === undefined,
      );
      if (undefinedCapture) {
        throw new Error(`${path} captures ${undefinedCapture} before it is defined`);
      }
      const closure = serializeValue(worklet.__closure, path);
      const name = `worklet${workletNames.size}`;
      workletNames.set(worklet, name);
      declarations.push(
        `var ${name}Context = { __closure: ${closure} };`,
        `var ${name} = (${worklet.__initData.code}).bind(${name}Context);`,
        `${name}Context._recur = ${name};`,
      );
    }
    return workletNames.get(worklet);
  }

  function serializeValue(value, path) {
    if (typeof value === 'function') {
      return serializeWorklet(value, path);
    }
    if (Array.isArray(value)) {
      return `[${value.map((item, index) => serializeValue(item, `${path}[${index}]`))}]`;
    }
    if (value === null || (typeof value !== 'object' && typeof value !== 'bigint')) {
      return serializePrimitive(value);
    }
    if (!isPlainObject(value)) {
      throw new Error(`${path} is a ${value.constructor.name}, not plain data`);
    }
    const properties = Object.entries(value).map(
      ([key, item]) => `${JSON.stringify(key)}: ${serializeValue(item, `${path}.${key}`)}`,
    );
    return `{${properties}}`;
  }

  const result = serializeValue(root, 'root');
  return `(function () {\n${declarations.join('\n')}\nreturn ${result};\n})()`;
}
