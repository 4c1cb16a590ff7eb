title: {fr: Jus de tchongon, en: Tchongon tiger nut drink}
aliases: [jus de souchet, jus de pois sucrés]
summary:
  fr: Boisson blanche et douce de souchet, relevée de gingembre et servie bien froide.
  en: A sweet white drink of tiger nuts, spiced with ginger and served well chilled.
type: drink
servings: 6
minutes: 20
frequency: sometimes
keeps: 0
advance:
  hours: 12
  fr: Triez le souchet, lavez-le plusieurs fois et faites-le tremper au réfrigérateur.
  en: Pick over the tiger nuts, wash them several times and soak in the fridge.
art: {vessel: glass, plating: pool, sauce: creamy beige, toppings: [ice]}
ingredients:
  - 250 g tiger_nuts
  - 1.2 l water | très froide | very cold
  - 10 g ginger
  - 50 g sugar
steps:
  - fr: Broyez le souchet égoutté et le gingembre 3 min avec la moitié de l’eau.
    en: Grind the drained tiger nuts and ginger with half the water for 3 min.
  - fr: Tordez dans un linge fin, puis broyez et pressez le marc une seconde fois avec l’eau restante.
    en: Twist in a fine cloth, then grind and press the pulp a second time with the remaining water.
  - fr: Ajoutez le sucre et buvez dans la journée, bien froid.
    en: Add the sugar and drink the same day, well chilled.
