export const opening = `Everything from unlocking the door to the first guest. Allow **45 minutes**.

## Before you switch anything on

1. Disarm the alarm and lock the door behind you.
2. Wash your hands and put on a fresh apron.
3. Read the temperatures of the cold room and the counter, and enter them in the log.

## Ovens

| Product | Programme | Temperature | Minutes | Steam | Trays at opening |
| --- | --- | --- | --- | --- | --- |
| Wheat rolls | P1 | 220 °C | 14 | Yes | 4 |
| Croissants | P3 | 175 °C | 18 | No | 3 |
| Pretzels | P4 | 200 °C | 12 | No | 2 |
| Rye sourdough | P7 | 240 °C | 45 | Yes | 1 |

> Never bake pretzels on bare aluminium trays. The lye attacks the metal.

## The till

Count the float with a colleague: it is **€ 150**. If it differs by more than € 5, raise a ticket before you open.

## Last look

- Every product has a price tag with its allergens.
- The pavement sign is out.
- The first espresso has been pulled and tasted.
`;

export const closing = `## Counter

- Pack unsold bread for the food bank. Filled rolls are thrown away and counted.
- Wipe the display from top to bottom.

## Cashing up

1. Print the end-of-day report.
2. Count the takings with a colleague, and both sign the envelope.
3. Leave the empty drawer open.

## When the card terminal does not close the day

Hold the yellow key for ten seconds to restart it, then choose *End of day* again. No payment is lost.
`;

export const coldChain = (
  shelvesUrl: string,
  limit: number,
  checks: string,
) => `Chilled goods are never out of the cold for more than 15 minutes.

## Deliveries

Measure between two packs. Refuse cream and fillings that arrive warmer than **${limit} °C**, and note it on the delivery slip.

## The cold room

Read the thermometer ${checks}. Store goods in this order, so that nothing raw can drip on what is ready to eat:

![Shelves from top to bottom: cakes and cream, dairy, dough, raw eggs](${shelvesUrl})

## After a power cut

Keep the door shut. After more than two hours, sell nothing from it until head office has answered your ticket.
`;

export const allergens = `Answer every question about allergens from this table, never from memory.

| Product | Gluten | Milk | Egg | Nuts | Sesame |
| --- | --- | --- | --- | --- | --- |
| Rye sourdough | Yes | No | No | No | Traces |
| Croissant | Yes | Yes | Yes | Traces | No |
| Hazelnut swirl | Yes | Yes | Yes | Yes | No |

If a guest shows signs of a reaction, call **112** first.
`;

export const cleaning = `## Täglich

- Theke, Zangen und Brotschneidemaschine reinigen
- Böden feucht wischen

## Wöchentlich

Die Kühlraumreinigung findet montags vor der Lieferung statt. Regale ausräumen, heiß abwaschen und trocknen lassen.
`;

export const espresso = `## Every evening

Backflush each group with one cleaning tablet, and soak the steam wand's tip.

## Descaling

Change the water filter when its display reaches zero. Only the service technician descales the boiler.

## If the machine does not heat

Check that the water tap under the counter is open, then switch the machine off for one minute. If the red lamp stays on, raise a ticket.
`;

export const terrace = `## Setting up

Tables go out from 1 April. Leave 1.5 m of the pavement free.
`;
