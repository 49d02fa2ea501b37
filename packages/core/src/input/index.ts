export { definitionAsSet } from './asSet';
export { type FieldRefusals, parseCoefficients, type ParsedCoefficients } from './coefficients';
export { parseAnswer, parseRational } from './numbers';
export { INPUT_LIMITS, type Parsed, type Place, type Refusal, type RefusalCode } from './refusal';
export { type ParsedTerm, parsePolynomial, parseTerm, termText } from './term';
