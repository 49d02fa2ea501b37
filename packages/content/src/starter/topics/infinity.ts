import { type StarterTopic } from './starterTopic';

export const infinity: StarterTopic = {
  name: 'infinity',
  explains: 'infinity',
  de: {
    title: 'Verhalten im Unendlichen',
    text: String.raw`Weit links und weit rechts wächst $x^3$ viel schneller als alle anderen Summanden. Deshalb zählt dort nur das Vorzeichen der Zahl $a$ vor $x^3$:

- Ist $a$ **positiv**, läuft der Graph von links unten nach rechts oben.
- Ist $a$ **negativ**, läuft er von links oben nach rechts unten.

## Beispiel

$$f(x) = 4 + 6x^2 - 2x^3$$

Hier ist $a = -2$, also negativ. Zwei große Werte zeigen, wohin die Reise geht:

$$\begin{aligned}
f(-10) &= 2604 \\
f(10) &= -1396
\end{aligned}$$

So schreibst du das Ergebnis auf:

$$\begin{aligned}
\lim_{x \to -\infty} f(x) &= +\infty \\
\lim_{x \to +\infty} f(x) &= -\infty
\end{aligned}$$

~~~plot
4 + 6x^2 - 2x^3
~~~

## Vorsicht, Falle

Es entscheidet die **höchste Potenz**, nicht der erste Summand und auch nicht die größte Zahl. Sortiere den Term zuerst und nimm das Vorzeichen mit: $f(x) = -2x^3 + 6x^2 + 4$.`,
  },
  en: {
    title: 'Behaviour at infinity',
    text: String.raw`Far to the left and far to the right, $x^3$ outgrows all the other terms. So all that matters there is the sign of $a$, the coefficient of $x^3$:

- If $a$ is **positive**, the curve runs from bottom left to top right.
- If $a$ is **negative**, it runs from top left to bottom right.

## Worked example

$$f(x) = 4 + 6x^2 - 2x^3$$

Here $a = -2$, which is negative. Two large values show where the curve is heading:

$$\begin{aligned}
f(-10) &= 2604 \\
f(10) &= -1396
\end{aligned}$$

Write the result like this:

$$\begin{aligned}
\lim_{x \to -\infty} f(x) &= +\infty \\
\lim_{x \to +\infty} f(x) &= -\infty
\end{aligned}$$

~~~plot
4 + 6x^2 - 2x^3
~~~

## Watch out

It is the **highest power** that decides, not the first term or the biggest number. Put the terms in order first, each with its own sign: $f(x) = -2x^3 + 6x^2 + 4$.`,
  },
};
