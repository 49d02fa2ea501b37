import { type StarterTopic } from './starterTopic';

export const horner: StarterTopic = {
  name: 'horner',
  explains: 'horner',
  hasClip: true,
  de: {
    title: 'Das Horner-Schema',
    text: String.raw`Kennst du eine Nullstelle, spaltet das Horner-Schema sie ab. Dafür musst du nur multiplizieren und addieren, und übrig bleibt eine quadratische Gleichung.

Die erste Nullstelle rätst du. Sind alle Koeffizienten ganze Zahlen, kommen als ganzzahlige Nullstellen nur die Teiler der Zahl ohne $x$ infrage.

## Beispiel

$$f(x) = x^3 - 6x^2 + 11x - 6$$

Die Kandidaten sind $\pm 1, \pm 2, \pm 3, \pm 6$. Schon der erste, $x_1 = 1$, passt:

$$f(x_1) = 1 - 6 + 11 - 6 = 0$$

Schreib die Koeffizienten in die oberste Zeile und $x_1 = 1$ links daneben. Hol den ersten Koeffizienten nach unten. Dann geht es immer gleich weiter: die untere Zahl mit $x_1$ multiplizieren, das Ergebnis in die nächste Spalte schreiben, addieren.

$$\begin{array}{r|rrrr}
1 & 1 & -6 & 11 & -6 \\
& & 1 & -5 & 6 \\
\hline & 1 & -5 & 6 & 0
\end{array}$$

Die Null am Ende bestätigt die Nullstelle. Davor stehen die Koeffizienten der quadratischen Gleichung:

$$x^2 - 5x + 6 = 0$$

Die pq-Formel liefert:

$$\begin{aligned}
x_{2,3} &= 2{,}5 \pm \sqrt{6{,}25 - 6} \\
&= 2{,}5 \pm 0{,}5
\end{aligned}$$

Also ist $x_2 = 3$ und $x_3 = 2$.

~~~plot
x^3 - 6x^2 + 11x - 6
~~~

## Vorsicht, Falle

Fehlt im Term eine Potenz, musst du für sie eine **Null** in die oberste Zeile schreiben. Sonst verrutschen alle Spalten danach.`,
  },
  en: {
    title: 'Horner’s method',
    text: String.raw`Once you know one zero, Horner’s method (also called synthetic division) divides it out using nothing but multiplying and adding. What is left is a quadratic.

You find the first zero by trial. If all the coefficients are integers, any integer zero must be a factor of the constant term.

## Worked example

$$f(x) = x^3 - 6x^2 + 11x - 6$$

The candidates are $\pm 1, \pm 2, \pm 3, \pm 6$. The very first one, $x_1 = 1$, works:

$$f(x_1) = 1 - 6 + 11 - 6 = 0$$

Write the coefficients along the top, with $x_1 = 1$ on the left. Bring the first coefficient down. Then keep repeating: multiply the bottom number by $x_1$, write the result in the next column, and add.

$$\begin{array}{r|rrrr}
1 & 1 & -6 & 11 & -6 \\
& & 1 & -5 & 6 \\
\hline & 1 & -5 & 6 & 0
\end{array}$$

The last entry is the remainder, and it is zero as it should be. The others are the coefficients of the quadratic:

$$\begin{aligned}
x^2 - 5x + 6 &= 0 \\
(x - 3)(x - 2) &= 0
\end{aligned}$$

So $x_2 = 3$ and $x_3 = 2$.

~~~plot
x^3 - 6x^2 + 11x - 6
~~~

## Watch out

If a power of $x$ is missing, put a **zero** in the top row in its place. Otherwise every column after it is out of step.`,
  },
};
