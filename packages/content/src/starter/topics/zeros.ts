import { type StarterTopic } from './starterTopic';

export const zeros: StarterTopic = {
  name: 'zeros',
  explains: 'zeros',
  de: {
    title: 'Nullstellen: Welches Verfahren passt?',
    text: String.raw`An einer Nullstelle trifft der Graph die $x$-Achse. Du löst also $f(x) = 0$. Eine Funktion dritten Grades hat mindestens eine und höchstens drei Nullstellen. Frag dich der Reihe nach:

- **Steht schon ein Produkt da?** Dann setzt du jeden Faktor gleich null.
- **Enthält jeder Summand ein $x$?** Dann klammerst du $x$ aus.
- **Lässt sich eine Nullstelle raten?** Dann hilft das Horner-Schema oder die Polynomdivision.
- **Nichts davon?** Dann bleiben das Newton-Verfahren und die Lösungsformel.

## Beispiel

$$f(x) = (x + 1)(x - 2)^2$$

Ein Produkt ist null, wenn einer seiner Faktoren null ist:

$$\begin{aligned}
x + 1 &= 0 \\
x - 2 &= 0
\end{aligned}$$

Das ergibt $x_1 = -1$ und $x_2 = 2$. Der zweite Faktor kommt zweimal vor, deshalb ist $x_2$ eine **doppelte** Nullstelle.

An einer einfachen Nullstelle schneidet der Graph die Achse. An einer doppelten berührt er sie nur. An einer dreifachen durchquert er sie waagerecht, in einem Sattelpunkt.

~~~plot
(x + 1)(x - 2)^2
~~~

## Vorsicht, Falle

Die Nullstelle hat das **umgekehrte** Vorzeichen der Zahl in der Klammer. Mach im Zweifel die Probe: $f(-1) = 0$, aber $f(1) = 2$.`,
  },
  en: {
    title: 'Zeros: which method?',
    text: String.raw`A zero, or root, is where the curve meets the $x$-axis, so you solve $f(x) = 0$. A cubic has at least one zero and at most three. Ask yourself, in this order:

- **Is it already factorised?** Set each factor equal to zero.
- **Does every term contain an $x$?** Take out $x$ as a factor.
- **Can you spot one zero?** Divide it out with Horner’s method or long division.
- **None of these?** That leaves Newton’s method or the cubic formula.

## Worked example

$$f(x) = (x + 1)(x - 2)^2$$

A product is zero when one of its factors is zero:

$$\begin{aligned}
x + 1 &= 0 \\
x - 2 &= 0
\end{aligned}$$

This gives $x_1 = -1$ and $x_2 = 2$. The second factor appears twice, so $x_2$ is a **repeated** zero.

At a single zero the curve crosses the axis. At a double zero it only touches it. At a triple zero it flattens out as it crosses.

~~~plot
(x + 1)(x - 2)^2
~~~

## Watch out

The zero has the **opposite** sign to the number in its bracket. If in doubt, substitute: $f(-1) = 0$, but $f(1) = 2$.`,
  },
};
