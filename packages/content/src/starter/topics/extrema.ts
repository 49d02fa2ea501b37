import { type StarterTopic } from './starterTopic';

export const extrema: StarterTopic = {
  name: 'extrema',
  explains: 'extrema',
  hasClip: true,
  de: {
    title: 'Hoch-, Tief- und Sattelpunkte',
    text: String.raw`In einem Hoch- oder Tiefpunkt ist die Tangente waagerecht. Die **notwendige Bedingung** lautet deshalb $f'(x) = 0$. Was an so einer Stelle vorliegt, verrät die zweite Ableitung:

- Bei $f''(x) < 0$ ist es ein **Hochpunkt**.
- Bei $f''(x) > 0$ ist es ein **Tiefpunkt**.
- Bei $f''(x) = 0$ hat eine Funktion dritten Grades dort einen **Sattelpunkt**.

## Beispiel

$$\begin{aligned}
f(x) &= x^3 - 6x^2 + 9x + 1 \\
f'(x) &= 3x^2 - 12x + 9 \\
f''(x) &= 6x - 12
\end{aligned}$$

Setze die erste Ableitung gleich null und teile durch drei:

$$x^2 - 4x + 3 = 0$$

Die Lösungen sind $x_1 = 1$ und $x_2 = 3$. Prüfe sie mit der zweiten Ableitung:

$$\begin{aligned}
f''(1) &= -6 < 0 \\
f''(3) &= 6 > 0
\end{aligned}$$

Jetzt fehlen noch die $y$-Werte: $f(1) = 5$ und $f(3) = 1$. Der Hochpunkt ist $H(1 \mid 5)$, der Tiefpunkt ist $T(3 \mid 1)$.

~~~plot
x^3 - 6x^2 + 9x + 1
~~~

## Vorsicht, Falle

Den $y$-Wert bekommst du immer aus $f$ selbst, nie aus einer Ableitung. Und eine **negative** zweite Ableitung gehört zum **Hochpunkt**: Der Graph sieht dort aus wie ein trauriger Mund.`,
  },
  en: {
    title: 'Maximum, minimum and saddle points',
    text: String.raw`At a turning point the tangent is horizontal, so you find the stationary points by solving $f'(x) = 0$. The second derivative then tells you their nature:

- If $f''(x) < 0$, it is a **maximum**.
- If $f''(x) > 0$, it is a **minimum**.
- If $f''(x) = 0$, a cubic has a **saddle point** there, also called a stationary point of inflection.

## Worked example

$$\begin{aligned}
f(x) &= x^3 - 6x^2 + 9x + 1 \\
f'(x) &= 3x^2 - 12x + 9 \\
f''(x) &= 6x - 12
\end{aligned}$$

Set the first derivative equal to zero and divide by three:

$$x^2 - 4x + 3 = 0$$

The solutions are $x_1 = 1$ and $x_2 = 3$. Test each in the second derivative:

$$\begin{aligned}
f''(1) &= -6 < 0 \\
f''(3) &= 6 > 0
\end{aligned}$$

You still need the $y$-coordinates: $f(1) = 5$ and $f(3) = 1$. The maximum is at $(1, 5)$ and the minimum is at $(3, 1)$.

~~~plot
x^3 - 6x^2 + 9x + 1
~~~

## Watch out

The $y$-coordinate always comes from $f$ itself, never from a derivative. And a **negative** second derivative means a **maximum**: the curve looks like a sad mouth there.`,
  },
};
