import { type StarterTopic } from './starterTopic';

export const formula: StarterTopic = {
  name: 'formula',
  explains: 'formula',
  de: {
    title: 'Die Lösungsformel von Cardano',
    text: String.raw`Auch für Gleichungen dritten Grades gibt es eine Lösungsformel. Sie funktioniert immer, macht aber viel Arbeit. Zuerst teilst du durch $a$ und ersetzt $x$ so, dass der quadratische Summand verschwindet:

$$\begin{gathered}
x = t - \frac{b}{3a} \\
t^3 + pt + q = 0
\end{gathered}$$

Dann entscheidet die Diskriminante:

$$\Delta = \left(\frac{q}{2}\right)^2 + \left(\frac{p}{3}\right)^3$$

- Ist sie **positiv**, gibt es genau eine Nullstelle.
- Ist sie **null**, gibt es eine mehrfache Nullstelle.
- Ist sie **negativ**, gibt es drei Nullstellen. Du berechnest sie mit dem Kosinus.

## Beispiel

$$f(x) = x^3 - 3x^2 - 3x - 4$$

Hier ist $x = t + 1$. Einsetzen und Zusammenfassen ergibt:

$$t^3 - 6t - 9 = 0$$

Mit $p = -6$ und $q = -9$ folgt:

$$\Delta = 20{,}25 - 8 = 12{,}25 > 0$$

Es gibt also genau eine Nullstelle. Dafür brauchst du zwei dritte Wurzeln:

$$\begin{aligned}
u &= \sqrt[3]{-\frac{q}{2} + \sqrt{\Delta}} \\
&= \sqrt[3]{4{,}5 + 3{,}5} = 2 \\
v &= \sqrt[3]{-\frac{q}{2} - \sqrt{\Delta}} \\
&= \sqrt[3]{4{,}5 - 3{,}5} = 1
\end{aligned}$$

Ihre Summe ist $t = u + v = 3$. Die Nullstelle ist damit $x_1 = 3 + 1 = 4$.

~~~plot
x^3 - 3x^2 - 3x - 4
~~~

## Vorsicht, Falle

Mit $t$ bist du noch nicht fertig: Du musst zu $x$ zurückrechnen. Und anders als bei quadratischen Gleichungen bedeutet eine negative Diskriminante hier **drei** Lösungen.`,
  },
  en: {
    title: 'Cardano’s cubic formula',
    text: String.raw`Cubics have a formula too. It always works, but it takes some effort. First divide by $a$, and make a substitution that removes the squared term:

$$\begin{gathered}
x = t - \frac{b}{3a} \\
t^3 + pt + q = 0
\end{gathered}$$

Then the discriminant tells you what to expect:

$$\Delta = \left(\frac{q}{2}\right)^2 + \left(\frac{p}{3}\right)^3$$

- If it is **positive**, there is exactly one real zero.
- If it is **zero**, there is a repeated zero.
- If it is **negative**, there are three real zeros, which you find using cosines.

## Worked example

$$f(x) = x^3 - 3x^2 - 3x - 4$$

Here $x = t + 1$. Substituting and collecting terms gives:

$$t^3 - 6t - 9 = 0$$

With $p = -6$ and $q = -9$:

$$\Delta = 20.25 - 8 = 12.25 > 0$$

So there is exactly one real zero. It is built from two cube roots:

$$\begin{aligned}
u &= \sqrt[3]{-\frac{q}{2} + \sqrt{\Delta}} \\
&= \sqrt[3]{4.5 + 3.5} = 2 \\
v &= \sqrt[3]{-\frac{q}{2} - \sqrt{\Delta}} \\
&= \sqrt[3]{4.5 - 3.5} = 1
\end{aligned}$$

Their sum is $t = u + v = 3$, so the zero is $x_1 = 3 + 1 = 4$.

~~~plot
x^3 - 3x^2 - 3x - 4
~~~

## Watch out

Finding $t$ is not the end: you still have to change back to $x$. And unlike with quadratics, a negative discriminant here means **three** solutions.`,
  },
};
