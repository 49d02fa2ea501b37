import { type StarterTopic } from './starterTopic';

export const inflection: StarterTopic = {
  name: 'inflection',
  explains: 'inflection',
  de: {
    title: 'Der Wendepunkt',
    text: String.raw`Stell dir vor, du fährst mit dem Rad den Graphen entlang. Im Wendepunkt steht der Lenker kurz gerade: Aus einer Rechtskurve wird eine Linkskurve oder umgekehrt.

Du findest die Stelle mit $f''(x) = 0$ und bestätigst sie mit $f'''(x) \neq 0$. Eine Funktion dritten Grades hat immer genau einen Wendepunkt.

## Beispiel

$$\begin{aligned}
f(x) &= x^3 - 6x^2 + 9x + 1 \\
f'(x) &= 3x^2 - 12x + 9 \\
f''(x) &= 6x - 12
\end{aligned}$$

Setze die zweite Ableitung gleich null:

$$\begin{aligned}
6x - 12 &= 0 \\
x &= 2
\end{aligned}$$

Wegen $f'''(x) = 6 \neq 0$ liegt dort wirklich ein Wendepunkt. Sein $y$-Wert ist:

$$f(2) = 8 - 24 + 18 + 1 = 3$$

Der Wendepunkt ist $W(2 \mid 3)$. Er liegt genau in der Mitte zwischen dem Hochpunkt $H(1 \mid 5)$ und dem Tiefpunkt $T(3 \mid 1)$. Das ist eine gute Probe.

~~~plot
x^3 - 6x^2 + 9x + 1
~~~

## Vorsicht, Falle

Nicht jeder Wendepunkt ist ein Sattelpunkt. Dafür müsste auch die Tangente waagerecht sein. Hier ist aber $f'(2) = -3$.`,
  },
  en: {
    title: 'The point of inflection',
    text: String.raw`Imagine cycling along the curve. At the point of inflection your handlebars are straight for a moment, as you change from steering right to steering left or the other way round.

You find it by solving $f''(x) = 0$, and confirm it with $f'''(x) \neq 0$. A cubic always has exactly one.

## Worked example

$$\begin{aligned}
f(x) &= x^3 - 6x^2 + 9x + 1 \\
f'(x) &= 3x^2 - 12x + 9 \\
f''(x) &= 6x - 12
\end{aligned}$$

Set the second derivative equal to zero:

$$\begin{aligned}
6x - 12 &= 0 \\
x &= 2
\end{aligned}$$

Since $f'''(x) = 6 \neq 0$, this really is a point of inflection. Its $y$-coordinate is:

$$f(2) = 8 - 24 + 18 + 1 = 3$$

The point of inflection is $(2, 3)$. It lies exactly halfway between the maximum $(1, 5)$ and the minimum $(3, 1)$, which makes a handy check.

~~~plot
x^3 - 6x^2 + 9x + 1
~~~

## Watch out

A point of inflection need not be stationary. It is a saddle point only if the tangent is horizontal too, and here $f'(2) = -3$.`,
  },
};
