import { defineFunctions } from './defineFunctions.js';

export const arcbook = defineFunctions({});
