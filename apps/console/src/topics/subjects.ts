import { type Subject } from '@curve-sketch/content/documents';
import { type Catalogue } from '@curve-sketch/language/catalogue';
import { methodNames, sectionTitles } from '@curve-sketch/language/steps';

export const subjectNames: Catalogue<Subject> = { ...sectionTitles, ...methodNames };
