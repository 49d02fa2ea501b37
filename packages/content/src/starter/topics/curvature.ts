import { type StarterTopic } from './starterTopic';

export const curvature: StarterTopic = {
  name: 'curvature',
  explains: 'curvature',
  de: {
    title: 'Krümmung: Links- und Rechtskurve',
    text: String.raw`Die zweite Ableitung sagt dir, wie sich die Steigung ändert. Bei $f''(x) > 0$ nimmt sie zu: Der Graph ist **linksgekrümmt**, wie ein lachender Mund. Bei $f''(x) < 0$ nimmt sie ab: Er ist **rechtsgekrümmt**.

## Beispiel

$$\begin{aligned}
f(x) &= -x^3 + 3x^2 + 2 \\
f'(x) &= -3x^2 + 6x \\
f''(x) &= -6x + 6
\end{aligned}$$

Die Krümmung wechselt nur an der Wendestelle. Aus $-6x + 6 = 0$ folgt $x = 1$. Teste auf jeder Seite einen Wert:

$$\begin{aligned}
f''(0) &= 6 > 0 \\
f''(2) &= -6 < 0
\end{aligned}$$

- Für $x < 1$ ist der Graph **linksgekrümmt**.
- Für $x > 1$ ist er **rechtsgekrümmt**.

Dazwischen liegt der Wendepunkt $W(1 \mid 4)$.

~~~plot
-x^3 + 3x^2 + 2
~~~

## Vorsicht, Falle

Linksgekrümmt heißt nicht steigend. Hier ist $f''(-1) = 12$ positiv und $f'(-1) = -9$ negativ: Der Graph fällt, und zwar in einer Linkskurve.`,
  },
  en: {
    title: 'Curvature: which way it bends',
    text: String.raw`The second derivative tells you how the gradient is changing. Where $f''(x) > 0$ the gradient is increasing and the curve is **concave up** (convex), like a smile. Where $f''(x) < 0$ it is **concave down** (concave), like a frown.

## Worked example

$$\begin{aligned}
f(x) &= -x^3 + 3x^2 + 2 \\
f'(x) &= -3x^2 + 6x \\
f''(x) &= -6x + 6
\end{aligned}$$

The bend only changes at the point of inflection. Solving $-6x + 6 = 0$ gives $x = 1$. Test one value on each side:

$$\begin{aligned}
f''(0) &= 6 > 0 \\
f''(2) &= -6 < 0
\end{aligned}$$

- For $x < 1$ the curve is **concave up**.
- For $x > 1$ it is **concave down**.

The two parts meet at the point of inflection, $(1, 4)$.

~~~plot
-x^3 + 3x^2 + 2
~~~

## Watch out

Concave up does not mean going up. Here $f''(-1) = 12$ is positive while $f'(-1) = -9$ is negative: the curve is going down, but less and less steeply.`,
  },
};
