import { analyse, type Analysis } from '../../src/analysis';
import { fitted, type Picture, type Size, type View, wholePicture, type Wording } from '../../src/plot';
import { cubicFrom } from '../reference';

export function analysisOf(coefficients: string): Analysis {
  const [a, b, c, d] = coefficients.split(' ');
  return analyse(cubicFrom({ a: a!, b: b!, c: c!, d: d! }));
}

export const pictureFor = (coefficients: string): Picture => wholePicture(analysisOf(coefficients));

export const PHONE: Size = { width: 320, height: 300 };

export const fittedView = (picture: Picture): View => ({ viewport: fitted(picture, PHONE), size: PHONE });

export const plainWording: Wording = {
  number: (text) => text,
  labels: (points) => [[points.flatMap(({ roles }) => roles.map(({ name }) => name)).join('+')]],
  property: (property) => property,
};
