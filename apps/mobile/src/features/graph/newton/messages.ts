import { type Catalogue } from '@curve-sketch/language/catalogue';

export const messages = {
  progress: { en: 'Tangent {drawn} of {count}', de: 'Tangente {drawn} von {count}' },
  atStart: { en: 'The start', de: 'Der Start' },
  first: { en: 'Draw the tangent', de: 'Tangente zeichnen' },
  next: { en: 'Next tangent', de: 'Nächste Tangente' },
  previous: { en: 'Previous tangent', de: 'Vorige Tangente' },
  last: { en: 'Skip to the end', de: 'Zum Ende springen' },
  again: { en: 'Start again', de: 'Von vorn' },
  chooseStart: { en: 'Choose a start value', de: 'Startwert wählen' },
  ownStart: { en: 'Your own start value x₀', de: 'Eigener Startwert x₀' },
  useStart: { en: 'Start there', de: 'Dort starten' },
  startAt: { en: 'Start at x₀ = {x}', de: 'Starte bei x₀ = {x}' },
  signChange: {
    en: 'The sign changes, so there is a zero between {left} and {right}.',
    de: 'Das Vorzeichen wechselt, also liegt zwischen {left} und {right} eine Nullstelle.',
  },
  towardsMultiple: {
    en: 'See how slowly it goes towards the {multiplicity, select, 2 {double} other {triple}} zero.',
    de: 'Sieh dir an, wie langsam es zur {multiplicity, select, 2 {doppelten} other {dreifachen}} Nullstelle geht.',
  },
  pitfall: {
    en: 'See what goes wrong where the graph is level.',
    de: 'Sieh dir an, was schiefgeht, wo der Graph waagerecht verläuft.',
  },
} satisfies Catalogue;

export const narration = {
  start: {
    en: 'From x₀ go straight to the graph. Near that point the tangent is almost the graph, and its zero is easy to find.',
    de: 'Geh von x₀ senkrecht zum Graphen. In der Nähe dieses Punkts ist die Tangente fast der Graph, und ihre Nullstelle ist leicht zu berechnen.',
  },
  tangent: {
    en: 'The tangent at {from} meets the x-axis at {to}. That is the next estimate.',
    de: 'Die Tangente bei {from} schneidet die x-Achse bei {to}. Das ist der nächste Näherungswert.',
  },
  onZero: {
    en: 'The start value is a zero already, so no tangent is needed.',
    de: 'Der Startwert ist schon eine Nullstelle, du brauchst keine Tangente.',
  },
  converged: {
    en: 'The value has stopped changing: this is a zero.',
    de: 'Der Wert ändert sich nicht mehr: Das ist eine Nullstelle.',
  },
  horizontalTangent: {
    en: 'Tangent is horizontal – choose another start value. At {from} the slope is 0, so the tangent never meets the x-axis.',
    de: 'Die Tangente ist waagerecht – wähle einen anderen Startwert. Bei {from} ist die Steigung 0, die Tangente schneidet die x-Achse also nie.',
  },
  cycle: {
    en: 'No convergence. The tangents lead back to a value that you had before, and go round like this for ever. Start closer to a zero.',
    de: 'Keine Konvergenz. Die Tangenten führen zu einem früheren Wert zurück und laufen endlos im Kreis. Starte näher an einer Nullstelle.',
  },
  multipleZero: {
    en: 'No convergence in 50 steps. The values are on their way to a multiple zero, but too slowly.',
    de: 'Keine Konvergenz in 50 Schritten. Die Werte laufen auf eine mehrfache Nullstelle zu, aber zu langsam.',
  },
  nearMiss: {
    en: 'No convergence. The steps have become tiny, but here the graph only comes close to the x-axis and never reaches it. Start where the sign changes.',
    de: 'Keine Konvergenz. Die Schritte sind winzig geworden, aber der Graph kommt der x-Achse hier nur nahe und erreicht sie nicht. Starte dort, wo das Vorzeichen wechselt.',
  },
  farStart: {
    en: 'No convergence in 50 steps. Far from a zero each tangent covers only about a third of the way. Start closer.',
    de: 'Keine Konvergenz in 50 Schritten. Weit weg von einer Nullstelle schafft jede Tangente nur etwa ein Drittel des Wegs. Starte näher.',
  },
  wandering: {
    en: 'No convergence in 50 steps. Near an extremum the tangents are almost level and throw the values to and fro. Start where the sign changes.',
    de: 'Keine Konvergenz in 50 Schritten. Nahe einem Extrempunkt sind die Tangenten fast waagerecht und werfen die Werte hin und her. Starte dort, wo das Vorzeichen wechselt.',
  },
  slowDouble: {
    en: 'At a double zero the graph only touches the x-axis: f′ shrinks along with f, so each tangent covers only half of the way that is left. At a simple zero the number of correct digits doubles with each step.',
    de: 'An einer doppelten Nullstelle berührt der Graph die x-Achse nur: f′ schrumpft zusammen mit f, deshalb schafft jede Tangente nur die Hälfte des restlichen Wegs. An einer einfachen Nullstelle verdoppeln sich dagegen mit jedem Schritt die richtigen Stellen.',
  },
  slowTriple: {
    en: 'At a triple zero the graph lies flat along the x-axis: f′ shrinks along with f, so each tangent covers only a third of the way that is left. At a simple zero the number of correct digits doubles with each step.',
    de: 'An einer dreifachen Nullstelle schmiegt sich der Graph an die x-Achse: f′ schrumpft zusammen mit f, deshalb schafft jede Tangente nur ein Drittel des restlichen Wegs. An einer einfachen Nullstelle verdoppeln sich dagegen mit jedem Schritt die richtigen Stellen.',
  },
} satisfies Catalogue;
