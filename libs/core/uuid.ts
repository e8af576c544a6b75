const getRandomInteger = (limit: number) => Math.floor(Math.random() * limit);

/** Returns a version 4 UUID. Hermes has no `crypto`, and ids are not secrets. */
export function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, symbol => {
    const digit =
      symbol === 'x' ? getRandomInteger(16) : 8 + getRandomInteger(4);
    return digit.toString(16);
  });
}
