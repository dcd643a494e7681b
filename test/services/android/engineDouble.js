// Stands in for AlertEngineModule.kt. It takes its function and event names from that file, so an
// adapter cannot pass a test by calling one that does not exist.
import fs from 'node:fs';
import path from 'node:path';

const SOURCES = '../../../modules/alert-engine/android/src/main/java/app/chimeday/alerts';

export function namesInKotlin(file, pattern) {
  const source = fs.readFileSync(path.join(__dirname, SOURCES, file), 'utf8');
  return [...source.matchAll(pattern)].map(([, name]) => name);
}

export function createEngineDouble() {
  const functions = namesInKotlin('AlertEngineModule.kt', /Function.*?\("(\w+)"\)/g);
  const events = namesInKotlin('AlertEngineModule.kt', /val ON_\w+ = "(\w+)"/g);
  const listeners = Object.fromEntries(events.map((event) => [event, new Set()]));
  return {
    ...Object.fromEntries(functions.map((name) => [name, jest.fn()])),
    addListener(event, listener) {
      listeners[event].add(listener);
      return { remove: () => listeners[event].delete(listener) };
    },
    emit: (event) => listeners[event].forEach((listener) => listener({})),
    forgetListeners: () => events.forEach((event) => listeners[event].clear()),
  };
}
