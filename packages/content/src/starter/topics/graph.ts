import { type StarterTopic } from './starterTopic';

export const graph: StarterTopic = {
  name: 'graph',
  explains: 'graph',
  de: {
    title: 'Den Graphen skizzieren',
    text: String.raw`Für eine gute Skizze brauchst du keine lange Wertetabelle. Trag die besonderen Punkte ein und verbinde sie so, wie es das Verhalten im Unendlichen vorgibt.

## Beispiel

$$f(x) = x^3 - 6x^2 + 9x$$

1. **Nullstellen eintragen:** $N(0 \mid 0)$ und $N(3 \mid 0)$. Die zweite ist doppelt, denn $f(x) = x(x - 3)^2$. Dort berührt der Graph die Achse nur.
2. **Extrempunkte eintragen:** $H(1 \mid 4)$ und $T(3 \mid 0)$. Ein kurzer waagerechter Strich erinnert dich an die Tangente.
3. **Wendepunkt eintragen:** $W(2 \mid 2)$.
4. **Die Enden festlegen:** Wegen $a = 1 > 0$ kommt der Graph von links unten und geht nach rechts oben.
5. **In einem Zug verbinden,** von links nach rechts. Am Rand hilft ein weiterer Wert, etwa $f(4) = 4$.

~~~plot
x^3 - 6x^2 + 9x
~~~

Sieh dir vor dem Zeichnen den größten und den kleinsten $y$-Wert an und teile die Achsen danach ein. Sie dürfen verschiedene Maßstäbe haben.

## Vorsicht, Falle

Der Graph hat keine Ecken und keine geraden Stücke, also leg das Lineal weg. Lassen sich deine Punkte nur mit einem zusätzlichen Bogen verbinden, steckt ein Rechenfehler in einem von ihnen.`,
  },
  en: {
    title: 'Sketching the curve',
    text: String.raw`A good sketch doesn’t need a long table of values. Mark the key points, then join them up in the way that the behaviour at infinity dictates.

## Worked example

$$f(x) = x^3 - 6x^2 + 9x$$

1. **Mark the zeros:** $(0, 0)$ and $(3, 0)$. The second is repeated, because $f(x) = x(x - 3)^2$, so the curve only touches the axis there.
2. **Mark the turning points:** the maximum $(1, 4)$ and the minimum $(3, 0)$. A short horizontal dash at each reminds you of the tangent.
3. **Mark the point of inflection:** $(2, 2)$.
4. **Decide on the ends:** since $a = 1 > 0$, the curve comes from bottom left and leaves at top right.
5. **Join up in one smooth stroke,** from left to right. One more value helps near the edge, such as $f(4) = 4$.

~~~plot
x^3 - 6x^2 + 9x
~~~

Before you draw the axes, look at your largest and smallest $y$-values and choose the scales to fit. The two scales may differ.

## Watch out

A cubic has no corners and no straight stretches, so put the ruler away. If you need an extra wiggle to join your points, one of them is wrong.`,
  },
};
