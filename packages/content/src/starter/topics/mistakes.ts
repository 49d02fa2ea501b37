import { type StarterTopic } from './starterTopic';

export const mistakes: StarterTopic = {
  name: 'mistakes',
  de: {
    title: 'Typische Fehler',
    text: String.raw`Die meisten Punkte gehen in der Klausur nicht an schweren Ideen verloren, sondern an denselben paar Kleinigkeiten. Wer sie kennt, findet sie beim Durchlesen.

## Ein Beispiel, fünf Fallen

$$f(x) = 2x^3 - 24x$$

**Durch $x$ teilen.** Dabei verschwindet eine Nullstelle. Klammere lieber aus:

$$2x \cdot (x^2 - 12) = 0$$

**Die negative Wurzel vergessen.** Die Gleichung $x^2 = 12$ hat zwei Lösungen. Zu $x_1 = 0$ kommen also noch:

$$x_{2,3} = \pm\sqrt{12} \approx \pm 3{,}4641$$

**Die pq-Formel zu früh anwenden.** Vor $x^2$ darf kein Faktor mehr stehen. Teile $6x^2 - 24 = 0$ also erst durch sechs: $x^2 - 4 = 0$.

**Negative Zahlen ohne Klammern einsetzen.** Es ist $(-2)^2 = 4$, aber $-2^2 = -4$. Richtig geht es so:

$$\begin{aligned}
f(-2) &= 2 \cdot (-2)^3 - 24 \cdot (-2) \\
&= -16 + 48 = 32
\end{aligned}$$

**Den $y$-Wert aus der Ableitung holen.** $f'(-2) = 0$ ist die Steigung, nicht die Höhe. Der Hochpunkt ist $H(-2 \mid 32)$.

~~~plot
2x^3 - 24x
~~~

## Vorsicht, Falle

Wer zu früh rundet, schleppt den Fehler durch die ganze Aufgabe. Rechne mit Brüchen und Wurzeln und runde erst das Ergebnis. Prüfe zum Schluss an einer Skizze, ob alle Punkte zusammenpassen.`,
  },
  en: {
    title: 'Common mistakes',
    text: String.raw`Most marks in an exam are lost not on hard ideas but on the same few slips. Once you know them, you will catch them when you check your work.

## One example, five traps

$$f(x) = 2x^3 - 24x$$

**Dividing by $x$.** That throws away a zero. Factorise instead:

$$2x \cdot (x^2 - 12) = 0$$

**Forgetting the negative root.** The equation $x^2 = 12$ has two solutions, so as well as $x_1 = 0$ you get:

$$x_{2,3} = \pm\sqrt{12} \approx \pm 3.4641$$

**Solving the wrong equation.** Zeros come from $f(x) = 0$. Stationary points come from $f'(x) = 0$, which here is $6x^2 - 24 = 0$.

**Substituting a negative number without brackets.** $(-2)^2 = 4$, but $-2^2 = -4$. Set it out like this:

$$\begin{aligned}
f(-2) &= 2 \cdot (-2)^3 - 24 \cdot (-2) \\
&= -16 + 48 = 32
\end{aligned}$$

**Taking $y$ from the derivative.** $f'(-2) = 0$ is the gradient, not the height. The maximum is at $(-2, 32)$.

~~~plot
2x^3 - 24x
~~~

## Watch out

Round too early and the error follows you through the whole question. Work with fractions and surds, and round only the final answer. Then make a quick sketch to see whether all your points fit together.`,
  },
};
