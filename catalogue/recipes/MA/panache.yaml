title: {fr: Panaché de fruits, en: Panaché fruit juice}
aliases: [jus panaché, عصير باناشي]
summary:
  fr: Fruits du jour mixés dans du jus d’orange pressé, commandés au comptoir à toute heure.
  en: The day’s fruit blended into fresh orange juice, ordered at the counter at any hour.
type: drink
servings: 4
minutes: 12
frequency: sometimes
occasions: [iftar]
keeps: 0
art: {vessel: glass, plating: pool, sauce: frothy pink, toppings: [orange, banana]}
ingredients:
  - 7 orange
  - 1 banana
  - 1 apple
  - 200 g strawberry
steps:
  - fr: Pressez les oranges, de préférence sorties du réfrigérateur.
    en: Squeeze the oranges, ideally straight from the fridge.
  - fr: Pelez la banane et la pomme, équeutez les fraises et coupez le tout en morceaux.
    en: Peel the banana and apple, hull the strawberries and cut them all up.
  - fr: Mixez les fruits avec le jus 1 min et versez sans filtrer dans de grands verres.
    en: Blend the fruit with the juice for 1 min and pour, unstrained, into tall glasses.
