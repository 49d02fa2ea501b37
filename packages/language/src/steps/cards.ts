import type { CardKey } from '@curve-sketch/core/steps';
import { type Catalogue } from '../catalogue';

export const cards: Catalogue<CardKey> = {
  powerRule: {
    en: 'Differentiate term by term with the power rule: bring the exponent down as a factor, then lower it by 1.',
    de: 'Leite jeden Summanden mit der Potenzregel ab: Der Exponent kommt als Faktor nach vorn und wird dann um 1 kleiner.',
  },
  linearAndConstantRule: {
    en: 'A term with plain x leaves just its coefficient, and a constant leaves 0.',
    de: 'Von einem Summanden mit einfachem x bleibt nur der Faktor, und eine Konstante fällt weg.',
  },
  firstDerivative: {
    en: 'Apply the rules to f to get the first derivative.',
    de: 'Wende die Regeln auf f an, um die erste Ableitung zu erhalten.',
  },
  secondDerivative: {
    en: 'Differentiate f′ to get the second derivative.',
    de: 'Leite f′ ab, um die zweite Ableitung zu erhalten.',
  },
  thirdDerivative: {
    en: 'Differentiate f″ to get the third derivative.',
    de: 'Leite f″ ab, um die dritte Ableitung zu erhalten.',
  },
  mirrorX: {
    en: 'Replace x with −x: odd powers change their sign, even powers do not.',
    de: 'Ersetze x durch −x: Ungerade Potenzen wechseln das Vorzeichen, gerade nicht.',
  },
  askAxisSymmetry: {
    en: 'Is f(−x) the same as f(x), as symmetry about the y-axis needs?',
    de: 'Stimmt f(−x) mit f(x) überein, wie es die Symmetrie zur y-Achse verlangt?',
  },
  notAxisSymmetric: {
    en: 'The x³ term has changed its sign, so the graph is not symmetric about the y-axis.',
    de: 'Der Summand mit x³ hat sein Vorzeichen gewechselt, also ist der Graph nicht achsensymmetrisch zur y-Achse.',
  },
  turnSigns: {
    en: 'For the second test, form −f(x) by changing every sign.',
    de: 'Bilde für die zweite Probe −f(x), indem du jedes Vorzeichen umdrehst.',
  },
  askOriginSymmetry: {
    en: 'Is f(−x) the same as −f(x), as symmetry about the origin needs?',
    de: 'Stimmt f(−x) mit −f(x) überein, wie es die Symmetrie zum Ursprung verlangt?',
  },
  originSymmetric: {
    en: 'The two terms agree, so the graph is point-symmetric about the origin, which is also its inflection point.',
    de: 'Beide Terme stimmen überein, also ist der Graph punktsymmetrisch zum Ursprung, der zugleich sein Wendepunkt ist.',
  },
  notOriginSymmetric: {
    en: 'The two terms differ, so the graph is not symmetric about the origin either.',
    de: 'Die Terme sind verschieden, also ist der Graph auch nicht punktsymmetrisch zum Ursprung.',
  },
  centreOfSymmetry: {
    en: 'Every cubic graph is point-symmetric about its inflection point, whose x follows from a and b.',
    de: 'Jeder Graph dritten Grades ist punktsymmetrisch zu seinem Wendepunkt, dessen x-Wert sich aus a und b ergibt.',
  },
  symmetricAboutInflection: {
    en: 'The graph is point-symmetric about this point.',
    de: 'Der Graph ist punktsymmetrisch zu diesem Punkt.',
  },
  yFromF: {
    en: 'Put {x} into f itself to get the y-value.',
    de: 'Setze {x} in die Ausgangsfunktion f ein, um den y-Wert zu erhalten.',
  },
  askFactorOutCube: {
    en: 'Take out x³ as a factor, to see which term decides far from the origin.',
    de: 'Klammere x³ aus, um zu sehen, welcher Summand weit außen entscheidet.',
  },
  leadingTermDecides: {
    en: 'Take out x³: far from the origin the fractions with x shrink to 0, so {leading} alone decides.',
    de: 'Klammere x³ aus: Weit außen gehen die Brüche mit x gegen 0, also entscheidet allein {leading}.',
  },
  signOfLeading: {
    en: 'Look at the sign of the leading coefficient a.',
    de: 'Sieh dir das Vorzeichen des Leitkoeffizienten a an.',
  },
  askLimitLeft: {
    en: 'Where does f(x) go as x runs far to the left?',
    de: 'Wohin strebt f(x), wenn x immer weiter nach links läuft?',
  },
  limitLeft: {
    en: 'Far to the left x³ is large and negative, and {sign, select, positive {a positive a keeps that sign, so the graph comes from below} other {a negative a reverses that sign, so the graph comes from above}}.',
    de: 'Weit links fällt x³ unbeschränkt ins Negative, und {sign, select, positive {das positive a behält das Vorzeichen bei: Der Graph kommt von unten} other {das negative a dreht das Vorzeichen um: Der Graph kommt von oben}}.',
  },
  askLimitRight: {
    en: 'Where does f(x) go as x runs far to the right?',
    de: 'Wohin strebt f(x), wenn x immer weiter nach rechts läuft?',
  },
  limitRight: {
    en: 'Far to the right x³ is large and positive, and {sign, select, positive {a positive a keeps that sign, so the graph leaves upwards} other {a negative a reverses that sign, so the graph leaves downwards}}.',
    de: 'Weit rechts wächst x³ unbeschränkt, und {sign, select, positive {das positive a behält das Vorzeichen bei: Der Graph geht nach oben} other {das negative a dreht das Vorzeichen um: Der Graph geht nach unten}}.',
  },
  extremaCondition: {
    en: 'At a maximum or minimum the tangent is horizontal, so the first derivative must be zero.',
    de: 'Notwendige Bedingung: An einem Extrempunkt ist die Tangente waagerecht, also ist die erste Ableitung null.',
  },
  askExtrema: { en: 'What does that mean for maxima and minima?', de: 'Was folgt daraus für die Extrempunkte?' },
  noExtrema: {
    en: 'The tangent is never horizontal, so there are no extrema and no saddle point.',
    de: 'Die Tangente ist nirgends waagerecht, also gibt es keine Extrempunkte und keinen Sattelpunkt.',
  },
  secondDerivativeDecides: {
    en: 'The sign of the second derivative tells a maximum from a minimum.',
    de: 'Hinreichende Bedingung: Das Vorzeichen der zweiten Ableitung entscheidet über die Art des Punktes.',
  },
  askSecondDerivative: {
    en: 'Put {x} into f″: what does the result say?',
    de: 'Setze {x} in f″ ein: Was sagt das Ergebnis?',
  },
  maxBySecondDerivative: {
    en: 'At {x} the second derivative is negative, so there is a maximum.',
    de: 'Bei {x} ist die zweite Ableitung negativ, also liegt dort ein Hochpunkt.',
  },
  minBySecondDerivative: {
    en: 'At {x} the second derivative is positive, so there is a minimum.',
    de: 'Bei {x} ist die zweite Ableitung positiv, also liegt dort ein Tiefpunkt.',
  },
  secondDerivativeUndecided: {
    en: 'At {x} the second derivative is zero, so this test decides nothing.',
    de: 'Bei {x} ist die zweite Ableitung null, also entscheidet diese Probe nichts.',
  },
  askThirdDerivative: {
    en: 'What does the third derivative say there?',
    de: 'Was sagt die dritte Ableitung an dieser Stelle?',
  },
  saddleByThirdDerivative: {
    en: 'The third derivative is not zero, so this is an inflection point with a horizontal tangent: a saddle point.',
    de: 'Die dritte Ableitung ist nicht null, also ist das ein Wendepunkt mit waagerechter Tangente: ein Sattelpunkt.',
  },
  oneTestValue: {
    en: '{name} is never zero and so never changes its sign, which one test value reveals.',
    de: '{name} ist nie null und wechselt daher nie das Vorzeichen, also genügt ein Testwert.',
  },
  testValues: {
    en: '{name} can change its sign only at its zeros, so put in one test value from each stretch of the x-axis.',
    de: '{name} kann das Vorzeichen nur an Nullstellen wechseln, also setze aus jedem Abschnitt einen Testwert ein.',
  },
  slopeSignTable: {
    en: 'Collect the signs in a table: the graph rises where f′ is positive and falls where it is negative.',
    de: 'Trage die Vorzeichen in eine Tabelle ein: Wo f′ positiv ist, steigt der Graph, und wo f′ negativ ist, fällt er.',
  },
  bendSignTable: {
    en: 'Collect the signs in a table: the graph bends upwards where f″ is positive and downwards where it is negative.',
    de: 'Trage die Vorzeichen in eine Tabelle ein: Wo f″ positiv ist, macht der Graph eine Linkskurve, sonst eine Rechtskurve.',
  },
  askSignChange: {
    en: 'What does the sign of f′ do at {x}, and what does that mean?',
    de: 'Was macht das Vorzeichen von f′ bei {x}, und was folgt daraus?',
  },
  maxBySignChange: {
    en: 'At {x} the sign of f′ changes from + to −, so there is a maximum.',
    de: 'Bei {x} wechselt f′ das Vorzeichen von + nach −, also liegt dort ein Hochpunkt.',
  },
  minBySignChange: {
    en: 'At {x} the sign of f′ changes from − to +, so there is a minimum.',
    de: 'Bei {x} wechselt f′ das Vorzeichen von − nach +, also liegt dort ein Tiefpunkt.',
  },
  saddleBySignChange: {
    en: 'At {x} the sign of f′ does not change, so there is a saddle point.',
    de: 'Bei {x} wechselt f′ das Vorzeichen nicht, also liegt dort ein Sattelpunkt.',
  },
  maxPoint: { en: 'Write down the maximum point.', de: 'Gib den Hochpunkt an.' },
  minPoint: { en: 'Write down the minimum point.', de: 'Gib den Tiefpunkt an.' },
  saddlePoint: {
    en: 'Write down the saddle point; there are no extrema.',
    de: 'Gib den Sattelpunkt an; Extrempunkte gibt es keine.',
  },
  inflectionCondition: {
    en: 'At an inflection point the graph changes the way it bends, so the second derivative must be zero.',
    de: 'Notwendige Bedingung: An einem Wendepunkt wechselt die Krümmung, also ist die zweite Ableitung null.',
  },
  inflectionByThirdDerivative: {
    en: 'The third derivative is not zero, so this really is an inflection point.',
    de: 'Hinreichende Bedingung: Die dritte Ableitung ist nicht null, also liegt wirklich ein Wendepunkt vor.',
  },
  inflectionPoint: { en: 'Write down the inflection point.', de: 'Gib den Wendepunkt an.' },
  inflectionIsSaddle: {
    en: 'This is the inflection point, and since its tangent is horizontal it is a saddle point too.',
    de: 'Das ist der Wendepunkt, und weil seine Tangente waagerecht ist, ist er zugleich ein Sattelpunkt.',
  },
  sketchZeros: {
    en: 'Draw axes with room for all the points that you found, and mark where the graph meets the x-axis.',
    de: 'Zeichne ein Koordinatensystem mit Platz für alle berechneten Punkte und trage die Nullstellen ein.',
  },
  sketchYIntercept: {
    en: 'Mark where the graph meets the y-axis, at the height of the constant term.',
    de: 'Trage den Schnittpunkt mit der y-Achse ein, auf der Höhe des Absolutglieds.',
  },
  sketchExtrema: {
    en: 'Mark the maximum with a small cap and the minimum with a small cup.',
    de: 'Markiere den Hochpunkt mit einer kleinen Kuppe und den Tiefpunkt mit einer kleinen Mulde.',
  },
  sketchSaddle: {
    en: 'Mark the saddle point with a short horizontal stroke.',
    de: 'Markiere den Sattelpunkt mit einem kurzen waagerechten Strich.',
  },
  sketchInflection: {
    en: 'Mark the inflection point, where the curve starts to bend the other way.',
    de: 'Trage den Wendepunkt ein, an dem die Kurve ihre Krümmung wechselt.',
  },
  askSketchEnds: {
    en: 'Where does the curve begin, and where does it end?',
    de: 'Woher kommt die Kurve, und wohin geht sie?',
  },
  sketchEnds: {
    en: 'Draw the two ends: the curve comes from the {sign, select, positive {bottom left and leaves at the top right} other {top left and leaves at the bottom right}}.',
    de: 'Deute die beiden Enden an: Die Kurve kommt von {sign, select, positive {links unten und geht nach rechts oben} other {links oben und geht nach rechts unten}}.',
  },
  sketchWave: {
    en: 'Join the points from left to right in one smooth curve that {sign, select, positive {rises to the maximum, falls to the minimum and rises again} other {falls to the minimum, rises to the maximum and falls again}}.',
    de: 'Verbinde die Punkte von links nach rechts zu einer glatten Kurve, die {sign, select, positive {zum Hochpunkt steigt, zum Tiefpunkt fällt und wieder steigt} other {zum Tiefpunkt fällt, zum Hochpunkt steigt und wieder fällt}}.',
  },
  sketchSlope: {
    en: 'Join the points from left to right in one smooth curve that keeps {sign, select, positive {rising} other {falling}} and is flattest at the inflection point.',
    de: 'Verbinde die Punkte von links nach rechts zu einer glatten Kurve, die durchgehend {sign, select, positive {steigt} other {fällt}} und im Wendepunkt am flachsten ist.',
  },
};
