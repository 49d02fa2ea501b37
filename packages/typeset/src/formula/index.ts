export { AUTHOR_TEX_LIMITS, type AuthorFormula, drawAuthorTex } from './authorTex';
export { svgMarkup, texToSvg } from './markup';
export { drawPiece, drawRows } from './pieces';
