import { parseSync, traverse } from '@babel/core';
import { runInNewContext } from 'node:vm';

import { serializeForUiThread } from './serializeWorklets';

const UI_THREAD_GLOBALS = new Set([
  'Array',
  'Boolean',
  'Error',
  'Float64Array',
  'Infinity',
  'JSON',
  'Map',
  'Math',
  'NaN',
  'Number',
  'Object',
  'Set',
  'String',
  'requestAnimationFrame',
  'undefined',
]);

const checkedWorklets = new WeakSet();

/** Lists the names that `worklet` uses and the UI thread lacks, in untaken branches too. */
function listFreeNames(worklet) {
  const syntaxTree = parseSync(`(${worklet.__initData.code})`, { configFile: false });
  const freeNames = [];
  traverse(syntaxTree, {
    ReferencedIdentifier(path) {
      const { name } = path.node;
      const isBound = path.scope.getBinding(name) || UI_THREAD_GLOBALS.has(name);
      // The closure is unpacked in the body, which runs after the default parameters.
      const parameter = path.findParent((parent) => parent.listKey === 'params');
      const isInOuterParameter = parameter && !parameter.parentPath.getFunctionParent();
      if (!isBound || (isInOuterParameter && name in worklet.__closure)) {
        freeNames.push(name);
      }
    },
  });
  return freeNames;
}

function checkFreeNames(worklet) {
  const freeNames = checkedWorklets.has(worklet) ? [] : listFreeNames(worklet);
  if (freeNames.length > 0) {
    throw new Error(`${worklet.name} uses ${freeNames}, which the UI thread does not have`);
  }
  checkedWorklets.add(worklet);
}

/** Checks every worklet that `value` reaches, then rebuilds `value` in a bare context. */
export function copyToUiThread(value) {
  return runInNewContext(serializeForUiThread(value, checkFreeNames));
}
