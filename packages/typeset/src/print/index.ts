export { A4, htmlOf, type PrintDocument } from './document';
export { type Report, reportDocument, reportText } from './report';
export { type Worksheet, worksheetDocument, type WorksheetTask } from './worksheet';
