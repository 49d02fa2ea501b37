import { type StarterTopic } from './starterTopic';

export const symmetry: StarterTopic = {
  name: 'symmetry',
  explains: 'symmetry',
  de: {
    title: 'Symmetrie erkennen',
    text: String.raw`Setze $-x$ für $x$ ein und schau, was sich ändert. Kommt derselbe Term heraus, ist der Graph achsensymmetrisch zur $y$-Achse. Drehen sich **alle** Vorzeichen um, ist er punktsymmetrisch zum Ursprung:

$$f(-x) = -f(x)$$

Bei einer Funktion dritten Grades klappt das genau dann, wenn nur ungerade Exponenten vorkommen. Symmetrisch zur $y$-Achse ist sie nie, denn $x^3$ wechselt immer das Vorzeichen.

## Beispiel

$$f(x) = x^3 - 4x$$

Setze $-x$ in Klammern ein:

$$\begin{aligned}
f(-x) &= (-x)^3 - 4 \cdot (-x) \\
&= -x^3 + 4x \\
&= -(x^3 - 4x) \\
&= -f(x)
\end{aligned}$$

Der Graph ist also punktsymmetrisch zum Ursprung: Nach einer halben Drehung sieht er aus wie vorher.

~~~plot
x^3 - 4x
~~~

## Vorsicht, Falle

Eine Zahl ohne $x$ zählt wie ein gerader Exponent. Der Graph von $g(x) = x^3 - 4x + 2$ ist deshalb **nicht** symmetrisch zum Ursprung: Es ist $g(1) = -1$, aber $g(-1) = 5$.

Schreib dann nicht einfach „keine Symmetrie“. Jeder Graph dritten Grades ist punktsymmetrisch zu seinem Wendepunkt.`,
  },
  en: {
    title: 'Spotting symmetry',
    text: String.raw`Replace $x$ with $-x$ and see what changes. If you get the same expression back, the curve is symmetrical about the $y$-axis. If **every** sign flips, it has rotational symmetry about the origin, and the function is called odd:

$$f(-x) = -f(x)$$

A cubic is odd exactly when it has only odd powers of $x$. It is never symmetrical about the $y$-axis, because $x^3$ always changes sign.

## Worked example

$$f(x) = x^3 - 4x$$

Substitute $-x$, in brackets:

$$\begin{aligned}
f(-x) &= (-x)^3 - 4 \cdot (-x) \\
&= -x^3 + 4x \\
&= -(x^3 - 4x) \\
&= -f(x)
\end{aligned}$$

So the function is odd: give the curve a half turn about the origin and it looks the same.

~~~plot
x^3 - 4x
~~~

## Watch out

A constant term counts as an even power. That is why $g(x) = x^3 - 4x + 2$ is **not** odd: $g(1) = -1$, but $g(-1) = 5$.

Don’t just write “no symmetry”, though. Every cubic curve has rotational symmetry about its point of inflection.`,
  },
};
