export { describePicture, describePoint } from './description';
export { coordinatesText, plotWording, pointName } from './wording';
