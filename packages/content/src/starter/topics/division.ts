import { type StarterTopic } from './starterTopic';

export const division: StarterTopic = {
  name: 'division',
  de: {
    title: 'Polynomdivision',
    text: String.raw`Ist $x_1$ eine Nullstelle, lässt sich der Term ohne Rest durch $(x - x_1)$ teilen. Das geht wie beim schriftlichen Dividieren: **teilen, zurückmultiplizieren, abziehen**, den nächsten Summanden herunterholen.

## Beispiel

$$f(x) = x^3 + 2x^2 - 5x - 6$$

Durch Probieren findest du $f(2) = 0$. Mit $x_1 = 2$ teilst du also durch $(x - x_1)$.

**Erste Runde.** Teile den vordersten Summanden durch $x$, multipliziere zurück und zieh ab:

$$\begin{gathered}
x^3 : x = x^2 \\
x^2 \cdot (x - 2) = x^3 - 2x^2 \\
x^3 + 2x^2 - (x^3 - 2x^2) = 4x^2
\end{gathered}$$

**Zweite Runde.** Hol den nächsten Summanden herunter und mach dasselbe:

$$\begin{gathered}
4x^2 : x = 4x \\
4x \cdot (x - 2) = 4x^2 - 8x \\
4x^2 - 5x - (4x^2 - 8x) = 3x
\end{gathered}$$

**Dritte Runde.** Jetzt geht die Division auf:

$$\begin{gathered}
3x : x = 3 \\
3 \cdot (x - 2) = 3x - 6 \\
3x - 6 - (3x - 6) = 0
\end{gathered}$$

Die drei Teilergebnisse bilden zusammen den zweiten Faktor:

$$f(x) = (x - 2)(x^2 + 4x + 3)$$

Aus $x^2 + 4x + 3 = 0$ bekommst du noch $x_2 = -1$ und $x_3 = -3$.

~~~plot
x^3 + 2x^2 - 5x - 6
~~~

## Vorsicht, Falle

Setze um das, was du abziehst, eine Klammer: Das Minus dreht **beide** Vorzeichen um. Bleibt am Ende ein Rest, hast du dich verrechnet, oder die geratene Zahl ist keine Nullstelle.`,
  },
  en: {
    title: 'Algebraic long division',
    text: String.raw`The factor theorem says that if $x_1$ is a zero, then $(x - x_1)$ divides the cubic exactly. It works just like long division with numbers: **divide, multiply back, subtract**, and bring down the next term.

## Worked example

$$f(x) = x^3 + 2x^2 - 5x - 6$$

Trying small values gives $f(2) = 0$, so divide by $(x - x_1)$ with $x_1 = 2$.

**First round.** Divide the leading term by $x$, multiply back and subtract:

$$\begin{gathered}
x^3 \div x = x^2 \\
x^2 \cdot (x - 2) = x^3 - 2x^2 \\
x^3 + 2x^2 - (x^3 - 2x^2) = 4x^2
\end{gathered}$$

**Second round.** Bring down the next term and do the same:

$$\begin{gathered}
4x^2 \div x = 4x \\
4x \cdot (x - 2) = 4x^2 - 8x \\
4x^2 - 5x - (4x^2 - 8x) = 3x
\end{gathered}$$

**Third round.** This time nothing is left over:

$$\begin{gathered}
3x \div x = 3 \\
3 \cdot (x - 2) = 3x - 6 \\
3x - 6 - (3x - 6) = 0
\end{gathered}$$

The three answers together make the other factor:

$$f(x) = (x - 2)(x^2 + 4x + 3)$$

Solving $x^2 + 4x + 3 = 0$ gives $x_2 = -1$ and $x_3 = -3$.

~~~plot
x^3 + 2x^2 - 5x - 6
~~~

## Watch out

Put brackets round whatever you subtract, because the minus changes **both** signs. If you end up with a remainder, there is a slip somewhere, or your number was not a zero.`,
  },
};
