import { type StarterTopic } from './starterTopic';

export const derivatives: StarterTopic = {
  name: 'derivatives',
  explains: 'derivatives',
  de: {
    title: 'Ableitungen bilden',
    text: String.raw`Die Ableitung $f'$ sagt dir, wie steil der Graph an jeder Stelle ist. Du leitest jeden Summanden für sich ab: Der Exponent kommt als Faktor nach vorn und wird dann um eins kleiner.

$$(x^n)' = n \cdot x^{n-1}$$

Eine Zahl vor der Potenz bleibt als Faktor stehen. Eine Zahl ganz ohne $x$ fällt weg.

## Beispiel

$$f(x) = 2x^3 - 5x^2 + 4x - 7$$

Nimm dir die Summanden der Reihe nach vor:

$$\begin{aligned}
(2x^3)' &= 2 \cdot 3x^2 = 6x^2 \\
(5x^2)' &= 5 \cdot 2x = 10x \\
(4x)' &= 4
\end{aligned}$$

Die Rechenzeichen dazwischen übernimmst du:

$$f'(x) = 6x^2 - 10x + 4$$

Für die zweite und die dritte Ableitung leitest du das Ergebnis jeweils noch einmal ab:

$$\begin{aligned}
f''(x) &= 12x - 10 \\
f'''(x) &= 12
\end{aligned}$$

## Vorsicht, Falle

Nur die Zahl **ohne** $x$ verschwindet, hier $d = -7$: Sie verschiebt den Graphen, ändert aber nichts an seiner Steigung. Steht ein $x$ dabei, bleibt die Zahl übrig: $(4x)' = 4$. Zur Kontrolle: Jede Ableitung ist genau einen Grad niedriger als die Funktion davor.`,
  },
  en: {
    title: 'Finding derivatives',
    text: String.raw`The derivative $f'$ gives the gradient of the curve at any point. Differentiate one term at a time: multiply by the power, then take one off the power.

$$(x^n)' = n \cdot x^{n-1}$$

A number in front of a power stays as a multiplier. A number on its own disappears.

## Worked example

$$f(x) = 2x^3 - 5x^2 + 4x - 7$$

Go through the terms in turn:

$$\begin{aligned}
(2x^3)' &= 2 \cdot 3x^2 = 6x^2 \\
(5x^2)' &= 5 \cdot 2x = 10x \\
(4x)' &= 4
\end{aligned}$$

Keep the signs between them as they were:

$$f'(x) = 6x^2 - 10x + 4$$

Differentiate again for the second derivative, and once more for the third:

$$\begin{aligned}
f''(x) &= 12x - 10 \\
f'''(x) &= 12
\end{aligned}$$

## Watch out

Only the term **without** an $x$ disappears, here $d = -7$: it shifts the curve without changing its gradient. An $x$ term leaves its number behind: $(4x)' = 4$. As a quick check, each derivative should be exactly one degree lower than the one before.`,
  },
};
