title: {fr: Spris, en: Spris}
aliases: [spriss, espris]
summary:
  fr: Purées d’avocat, de mangue et de papaye en étages, dégustées à la cuillère chez le marchand de jus.
  en: Layered purées of avocado, mango and papaya, eaten with a spoon at the juice shop.
type: drink
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
art: {vessel: glass, plating: pool, sauce: creamy light_green, toppings: [fruit_cubes orange, lime]}
ingredients:
  - 2 mango
  - 0.5 papaya
  - 2 avocado
  - 2 tbsp sugar
  - 250 ml water | glacée | chilled
  - 1 lime
steps:
  - fr: Mixez la chair des mangues avec un tiers du sucre et un peu d’eau, en purée assez épaisse pour tenir sur une cuillère.
    en: Blend the mango flesh with a third of the sugar and a little of the water, thick enough to stand on a spoon.
  - fr: Faites de même avec la papaye, puis avec les avocats, en rinçant le bol à chaque fois.
    en: Do the same with the papaya, then the avocados, rinsing the jug each time.
  - fr: Superposez les couleurs dans de grands verres, le vert au fond, et pressez le citron vert dessus.
    en: Layer the colours in tall glasses, green first, and squeeze the lime on top.
