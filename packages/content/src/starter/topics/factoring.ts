import { type StarterTopic } from './starterTopic';

export const factoring: StarterTopic = {
  name: 'factoring',
  explains: 'factoring',
  de: {
    title: 'Nullstellen durch Ausklammern',
    text: String.raw`Enthält jeder Summand ein $x$, kannst du es ausklammern. Dann hilft der Satz vom Nullprodukt: Ein Produkt ist null, wenn einer seiner Faktoren null ist. Übrig bleibt nur eine quadratische Gleichung.

## Beispiel

$$f(x) = x^3 - 6x^2 + 5x$$

Setze den Term gleich null und klammere $x$ aus:

$$x \cdot (x^2 - 6x + 5) = 0$$

Der erste Faktor liefert sofort $x_1 = 0$. Jetzt fehlt noch die Klammer:

$$x^2 - 6x + 5 = 0$$

Nimm die pq-Formel mit $p = -6$ und $q = 5$:

$$\begin{aligned}
x_{2,3} &= -\frac{p}{2} \pm \sqrt{\left(\frac{p}{2}\right)^2 - q} \\
&= 3 \pm \sqrt{9 - 5} \\
&= 3 \pm 2
\end{aligned}$$

Die beiden anderen Nullstellen sind $x_2 = 5$ und $x_3 = 1$.

~~~plot
x^3 - 6x^2 + 5x
~~~

## Vorsicht, Falle

Teile die Gleichung nie durch $x$. Dabei geht die Nullstelle $x_1 = 0$ verloren. Klammere aus und schreib sie gleich als Erstes auf.`,
  },
  en: {
    title: 'Zeros by factorising',
    text: String.raw`If every term contains an $x$, take it out as a common factor. A product is zero when one of its factors is zero, so all that is left to solve is a quadratic.

## Worked example

$$f(x) = x^3 - 6x^2 + 5x$$

Set the expression equal to zero and take out $x$:

$$x \cdot (x^2 - 6x + 5) = 0$$

The first factor gives $x_1 = 0$ straight away. Now for the bracket:

$$x^2 - 6x + 5 = 0$$

Use the quadratic formula, or factorise again if you can see how:

$$\begin{aligned}
x_{2,3} &= \frac{6 \pm \sqrt{(-6)^2 - 4 \cdot 1 \cdot 5}}{2 \cdot 1} \\
&= \frac{6 \pm \sqrt{16}}{2} \\
&= 3 \pm 2
\end{aligned}$$

The other two zeros are $x_2 = 5$ and $x_3 = 1$.

~~~plot
x^3 - 6x^2 + 5x
~~~

## Watch out

Never divide the equation by $x$, or you lose the zero $x_1 = 0$. Factorise instead, and write that zero down first.`,
  },
};
