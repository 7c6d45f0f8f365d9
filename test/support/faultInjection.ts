/** The operations that need free space. Reads and deletions still succeed on a full disk. */
const WRITE_OPERATION_PATTERN = /^(copy|create|encode|extract|move|set|write)/;

/** Each mode selects the failing operations for a given `faultIndex`. */
export const FAULT_MODES = [
  { name: 'one operation fails', isFailing: ({ index }, faultIndex) => index === faultIndex },
  {
    name: 'an operation and all later ones fail',
    isFailing: ({ index }, faultIndex) => index >= faultIndex,
  },
  {
    name: 'the disk fills up',
    isFailing: ({ index, name }, faultIndex) =>
      index >= faultIndex && WRITE_OPERATION_PATTERN.test(name),
  },
];

const FAULTY_PORT_NAMES = ['storage', 'fileSystem', 'zipArchive'];
/** Synchronous methods that perform no I/O on a device. */
const EXEMPT_METHOD_NAMES = ['getFileUri', 'listFilePaths', 'putFile'];

/**
 * Wraps the storage and file operations of `services`, including the image encoder's output. An
 * operation rejects without effect when `isFailing({ index, name })` is true. `services` itself
 * keeps working, so use it for the restart. `operationNames` records the calls in order.
 */
export function injectFaults(services, isFailing) {
  const operationNames = [];

  function wrapOperation(name, operation) {
    return async (...inputs) => {
      const index = operationNames.length;
      operationNames.push(name);
      if (isFailing({ index, name })) {
        throw new Error(`ENOSPC: operation ${name} at index ${index}`);
      }
      return operation(...inputs);
    };
  }

  function wrapPort(port) {
    return Object.fromEntries(
      Object.entries(port).map(([name, member]) => {
        const isOperation = typeof member === 'function' && !EXEMPT_METHOD_NAMES.includes(name);
        return [name, isOperation ? wrapOperation(name, member) : member];
      }),
    );
  }

  const faultyServices = {
    ...services,
    ...Object.fromEntries(FAULTY_PORT_NAMES.map(name => [name, wrapPort(services[name])])),
    imageEncoder: {
      async loadImage(uri) {
        const image = await services.imageEncoder.loadImage(uri);
        return { ...image, encodeImage: wrapOperation('encodeImage', image.encodeImage) };
      },
    },
  };
  return { faultyServices, operationNames };
}
