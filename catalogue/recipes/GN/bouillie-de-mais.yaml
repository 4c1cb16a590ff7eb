title: {fr: Bouillie de maïs au gingembre, en: Maize pearl porridge with ginger}
aliases: [mboyri, bwayry]
summary:
  fr: Bouillie à petits grains de maïs, citronnée et piquante, qui ouvre la journée et rompt le jeûne.
  en: A lemony, gingery porridge of small maize pearls that opens the day and breaks the fast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 40
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
goes_with: [gn-gateau-farine]
art: {vessel: bowl, plating: pool, base: porridge yellow, toppings: [lime]}
ingredients:
  - 220 g maize_flour
  - 1.5 l water
  - 25 g ginger | pilé | pounded
  - 70 g sugar
  - 1 lime
steps:
  - fr: Faites bouillir presque toute l’eau 5 min avec le gingembre, puis filtrez et remettez cette infusion sur le feu.
    en: Boil nearly all the water with the ginger for 5 min, then strain and return this infusion to the heat.
  - fr: Avec l’eau restante, humectez la farine de maïs dans une bassine et secouez-la en cercles pour former de petits grains.
    en: With the remaining water, dampen the maize flour in a basin and shake it in circles to form small grains.
  - fr: Faites-les tomber dans l’infusion bouillante, avec la farine du fond, et cuisez 20 min à feu doux en remuant lentement.
    en: Drop them into the boiling infusion, loose flour included, and cook on low heat for 20 min, stirring slowly.
  - fr: Terminez par le sucre et le jus du citron vert.
    en: Finish with the sugar and lime juice.
