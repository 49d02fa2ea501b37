import { type StarterTopic } from './starterTopic';

export const tangent: StarterTopic = {
  name: 'tangent',
  explains: 'tangent',
  de: {
    title: 'Tangente und Normale',
    text: String.raw`Die Tangente an der Stelle $x_0$ ist die Gerade, die dort denselben Wert und dieselbe Steigung hat wie der Graph. Die Normale steht im selben Punkt senkrecht auf ihr.

$$\begin{gathered}
m = f'(x_0) \\
t(x) = m(x - x_0) + f(x_0)
\end{gathered}$$

## Beispiel

$$\begin{aligned}
f(x) &= x^3 - 2x^2 + 3 \\
f'(x) &= 3x^2 - 4x
\end{aligned}$$

Gesucht ist die Tangente bei $x_0 = 2$. Berechne dort den Wert und die Steigung:

$$\begin{aligned}
f(2) &= 8 - 8 + 3 = 3 \\
f'(2) &= 12 - 8 = 4
\end{aligned}$$

Setze beides ein und löse die Klammer auf:

$$\begin{aligned}
t(x) &= 4(x - 2) + 3 \\
&= 4x - 5
\end{aligned}$$

Die Steigung der Normalen ist der negative Kehrwert von $m$:

$$\begin{aligned}
n(x) &= -\frac{1}{4}(x - 2) + 3 \\
&= -0{,}25x + 3{,}5
\end{aligned}$$

Die **Wendetangente** berechnest du genauso. Als $x_0$ nimmst du dann die Wendestelle.

## Vorsicht, Falle

Der Funktionswert ist nicht der $y$-Achsenabschnitt der Tangente: Hier ist $f(2) = 3$, aber $t(0) = -5$. Und ist die Tangente waagerecht, gibt es keinen Kehrwert. Die Normale ist dann eine Parallele zur $y$-Achse.`,
  },
  en: {
    title: 'Tangents and normals',
    text: String.raw`The tangent at $x_0$ is the straight line that has the same value and the same gradient there as the curve. The normal goes through the same point at right angles to it.

$$\begin{gathered}
m = f'(x_0) \\
t(x) = m(x - x_0) + f(x_0)
\end{gathered}$$

## Worked example

$$\begin{aligned}
f(x) &= x^3 - 2x^2 + 3 \\
f'(x) &= 3x^2 - 4x
\end{aligned}$$

To find the tangent at $x_0 = 2$, work out the value and the gradient there:

$$\begin{aligned}
f(2) &= 8 - 8 + 3 = 3 \\
f'(2) &= 12 - 8 = 4
\end{aligned}$$

Substitute both and expand the bracket:

$$\begin{aligned}
t(x) &= 4(x - 2) + 3 \\
&= 4x - 5
\end{aligned}$$

The gradient of the normal is the negative reciprocal of $m$:

$$\begin{aligned}
n(x) &= -\frac{1}{4}(x - 2) + 3 \\
&= -0.25x + 3.5
\end{aligned}$$

The **tangent at the point of inflection** works in just the same way, with that point’s $x$-coordinate as $x_0$.

## Watch out

The value of the function is not the tangent’s $y$-intercept: here $f(2) = 3$, but $t(0) = -5$. And a horizontal tangent has no reciprocal gradient. Its normal is a vertical line.`,
  },
};
