import { type StarterTopic } from './starterTopic';

export const newton: StarterTopic = {
  name: 'newton',
  explains: 'newton',
  de: {
    title: 'Das Newton-Verfahren',
    text: String.raw`Lässt sich keine Nullstelle raten, kannst du dich an eine herantasten. Leg an einer Stelle in ihrer Nähe die Tangente an den Graphen. Wo die Tangente die $x$-Achse schneidet, liegt meist ein besserer Wert. Mit ihm wiederholst du das Ganze:

$$x_{n+1} = x_n - \frac{f(x_n)}{f'(x_n)}$$

## Beispiel

$$\begin{aligned}
f(x) &= x^3 - 3x + 1 \\
f'(x) &= 3x^2 - 3
\end{aligned}$$

Wegen $f(1) = -1$ und $f(2) = 3$ wechselt $f$ dazwischen das Vorzeichen. Dort muss eine Nullstelle liegen. Starte mit $x_0 = 2$:

$$x_1 = 2 - \frac{3}{9} \approx 1{,}6667$$

Setze jedes Ergebnis wieder in die Formel ein:

$$\begin{aligned}
x_2 &\approx 1{,}5486 \\
x_3 &\approx 1{,}5324 \\
x_4 &\approx 1{,}5321 \\
x_5 &\approx 1{,}5321
\end{aligned}$$

Die ersten vier Nachkommastellen ändern sich nicht mehr, du kannst aufhören. Für die anderen Nullstellen brauchst du andere Startwerte oder eine Polynomdivision.

~~~plot
x^3 - 3x + 1
~~~

## Vorsicht, Falle

Starte nie an einer Extremstelle. Hier ist $f'(1) = 0$: Die Tangente ist waagerecht und trifft die Achse nie. Rechne außerdem mit dem ungerundeten Wert aus dem Taschenrechner weiter.`,
  },
  en: {
    title: 'Newton’s method',
    text: String.raw`When you can’t spot a zero, you can home in on one with the Newton–Raphson method. Draw the tangent at a point nearby. Where it crosses the $x$-axis is usually a better estimate, so you repeat from there:

$$x_{n+1} = x_n - \frac{f(x_n)}{f'(x_n)}$$

## Worked example

$$\begin{aligned}
f(x) &= x^3 - 3x + 1 \\
f'(x) &= 3x^2 - 3
\end{aligned}$$

Since $f(1) = -1$ and $f(2) = 3$, there is a change of sign, so a zero lies in between. Start with $x_0 = 2$:

$$x_1 = 2 - \frac{3}{9} \approx 1.6667$$

Feed each answer back into the formula:

$$\begin{aligned}
x_2 &\approx 1.5486 \\
x_3 &\approx 1.5324 \\
x_4 &\approx 1.5321 \\
x_5 &\approx 1.5321
\end{aligned}$$

The first four decimal places have settled, so you can stop. For the other zeros, use different start values or divide this one out.

~~~plot
x^3 - 3x + 1
~~~

## Watch out

Never start at a stationary point. Here $f'(1) = 0$, so the tangent is horizontal and never reaches the axis. And always carry on with the unrounded value on your calculator.`,
  },
};
