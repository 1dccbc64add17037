/** A fixed seed keeps property-based tests reproducible. */
export const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 200 };
