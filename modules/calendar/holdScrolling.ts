/** On a phone, a gesture that has begun already keeps the scroll view still. */
export const holdScrolling = (_isHeld: boolean): void => undefined;

export const prepareToHoldScrolling = () => (): void => undefined;
