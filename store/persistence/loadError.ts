export type LoadFault = 'unreadable' | 'damaged' | 'newer';

export class LoadError extends Error {
  constructor(readonly fault: LoadFault) {
    super(`The stored data is ${fault}`);
  }
}

/** Anything but our own verdict means that the device would not hand the bytes over. */
export const faultOf = (error: unknown): LoadFault =>
  error instanceof LoadError ? error.fault : 'unreadable';
