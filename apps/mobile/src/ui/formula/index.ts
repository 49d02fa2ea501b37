export { Formula } from './Formula';
export { TexFormula } from './TexFormula';
export { useTypesetter } from './typesetter';
