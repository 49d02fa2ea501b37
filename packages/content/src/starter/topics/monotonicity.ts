import { type StarterTopic } from './starterTopic';

export const monotonicity: StarterTopic = {
  name: 'monotonicity',
  explains: 'monotonicity',
  de: {
    title: 'Monotonie: steigen und fallen',
    text: String.raw`Wo $f'(x) > 0$ ist, steigt der Graph. Wo $f'(x) < 0$ ist, fällt er. Wechseln kann das nur an den Nullstellen der Ableitung. Sie teilen die $x$-Achse in Abschnitte, und in jedem genügt ein Testwert.

## Beispiel

$$\begin{aligned}
f(x) &= x^3 - 3x^2 - 9x + 5 \\
f'(x) &= 3x^2 - 6x - 9
\end{aligned}$$

Aus $f'(x) = 0$ folgt $x_1 = -1$ und $x_2 = 3$. Setze eine Zahl links davon, eine dazwischen und eine rechts davon ein:

$$\begin{aligned}
f'(-2) &= 15 > 0 \\
f'(0) &= -9 < 0 \\
f'(4) &= 15 > 0
\end{aligned}$$

- Für $x < -1$ ist $f$ streng monoton **steigend**.
- Für $-1 < x < 3$ ist $f$ streng monoton **fallend**.
- Für $x > 3$ ist $f$ streng monoton **steigend**.

Der Vorzeichenwechsel von plus nach minus zeigt dir nebenbei den Hochpunkt $H(-1 \mid 10)$, der von minus nach plus den Tiefpunkt $T(3 \mid -22)$.

~~~plot
x^3 - 3x^2 - 9x + 5
~~~

## Vorsicht, Falle

Die Testwerte gehören in $f'$, nicht in $f$. Hier ist $f(0) = 5$ positiv, und trotzdem fällt der Graph an dieser Stelle.`,
  },
  en: {
    title: 'Increasing and decreasing',
    text: String.raw`Where $f'(x) > 0$ the curve goes up, and where $f'(x) < 0$ it goes down. It can only switch at a stationary point. These points cut the $x$-axis into intervals, and one test value in each is enough.

## Worked example

$$\begin{aligned}
f(x) &= x^3 - 3x^2 - 9x + 5 \\
f'(x) &= 3x^2 - 6x - 9
\end{aligned}$$

Solving $f'(x) = 0$ gives $x_1 = -1$ and $x_2 = 3$. Try one value to the left, one in between and one to the right:

$$\begin{aligned}
f'(-2) &= 15 > 0 \\
f'(0) &= -9 < 0 \\
f'(4) &= 15 > 0
\end{aligned}$$

- For $x < -1$ the function is **increasing**.
- For $-1 < x < 3$ it is **decreasing**.
- For $x > 3$ it is **increasing**.

As a bonus, the change from plus to minus shows that $(-1, 10)$ is a maximum, and the change from minus to plus that $(3, -22)$ is a minimum.

~~~plot
x^3 - 3x^2 - 9x + 5
~~~

## Watch out

The test values go into $f'$, not into $f$. Here $f(0) = 5$ is positive, yet the curve is going down at that point.`,
  },
};
