/** A phone moves its focus by where rows stand, so it needs no help. */
export const rowOrder: (index: number) => object | undefined = () => undefined;
